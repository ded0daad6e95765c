import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
}

export function FieldLabel({ label }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="caption" weight="medium" color="muted" className="px-1">
      {label}
    </AppText>
  );
}
