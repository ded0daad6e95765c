import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { DocumentKey } from '~/api/model/document';
import { useConflict } from '~/hooks/useVersions';

/** Opens the conflict prompt once for each conflict that arises while the screen is mounted. */
export function useConflictPrompt({ groupId, documentId }: DocumentKey): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const staleEntry = useConflict({ groupId, documentId })?.staleEntry;
  const promptedEntryRef = useRef(staleEntry);

  useEffect(() => {
    if (isFocused && staleEntry && staleEntry !== promptedEntryRef.current) {
      promptedEntryRef.current = staleEntry;
      navigation.navigate('ResolveConflict', { groupId, documentId });
    }
  }, [navigation, isFocused, staleEntry, groupId, documentId]);
}
