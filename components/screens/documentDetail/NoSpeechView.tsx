import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKey } from '~/api/model/document';
import { StateView } from '~/components/ui/StateView';

export function NoSpeechView({ groupId, documentId }: DocumentKey): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      illustration="microphone"
      title={t('documentDetail.noSpeech.title')}
      description={t('documentDetail.noSpeech.description')}
      secondaryAction={{
        label: t('documentDetail.noSpeech.action'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('EditDocument', { groupId, documentId }),
      }}
    />
  );
}
