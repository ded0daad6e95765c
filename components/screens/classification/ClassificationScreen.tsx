import type { ReactElement } from 'react';

import type { ScreenProps } from '~/navigation/routes';

export function ClassificationScreen(_props: ScreenProps<'Classification'>): ReactElement | null {
  return null;
}
