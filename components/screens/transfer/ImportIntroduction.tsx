import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { Illustration } from '~/components/ui/Illustration';

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center">
        <Illustration name="documents" />
      </View>
      <FormIntroduction
        title={t('transfer.import.introTitle')}
        description={t('transfer.import.introDescription')}
      />
    </>
  );
}
