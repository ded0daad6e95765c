import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { Illustration } from '~/components/ui/Illustration';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && <Illustration name="documents" />}
      <FormIntroduction
        title={t('transfer.import.introTitle')}
        description={t('transfer.import.introDescription')}
      />
    </>
  );
}
