import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useIsAdmin } from '~/hooks/useGroups';

interface ClassificationLinkProps {
  groupId: string;
  onCloseSheet: () => void;
}

/** The footer of a project or tag sheet: opens their management, or says who can. */
export function ClassificationLink({
  groupId,
  onCloseSheet,
}: ClassificationLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin(groupId);

  function openClassification(): void {
    onCloseSheet();
    navigation.navigate('Classification', { groupId });
  }

  return isAdmin ? (
    <Button variant="text" label={t('classification.manage')} onPress={openClassification} />
  ) : (
    <InlineNotice tone="info" message={t('classification.addedByAdmins')} />
  );
}
