import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DocumentKey } from '~/api/model/document';
import { useConflict } from '~/hooks/useVersions';

/** Opens the conflict prompt once for each conflict that arises while the screen is mounted. */
export function useConflictPrompt({ groupId, documentId }: DocumentKey): void {
  const navigation = useNavigation();
  const staleEntry = useConflict({ groupId, documentId })?.staleEntry;
  const promptedEntryRef = useRef(staleEntry);

  useFocusEffect(
    useCallback(() => {
      if (staleEntry && staleEntry !== promptedEntryRef.current) {
        promptedEntryRef.current = staleEntry;
        navigation.navigate('ResolveConflict', { groupId, documentId });
      }
    }, [navigation, staleEntry, groupId, documentId])
  );
}
