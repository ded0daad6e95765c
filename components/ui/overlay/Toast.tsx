import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { FLOATING_SHADOW } from '../theme/tokens';
import type { ToastOptions } from './types';

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'accent-text' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

/** Only the action takes touches, so a toast never blocks the content under it. */
export function Toast({ message, tone = 'info', action }: ToastOptions): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      pointerEvents="box-none"
      className="max-w-full flex-row flex-wrap items-center justify-end self-center rounded-card border border-border bg-toolbar"
      style={FLOATING_SHADOW}>
      <View pointerEvents="none" className="shrink grow flex-row items-center gap-2.5 px-4 py-3">
        <Icon size={20} {...TONE_ICONS[tone]} />
        <AppText className="shrink">{message}</AppText>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}
