import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableBox } from './PressableBox';

const BANNER_CLASS = 'flex-row items-center justify-center gap-2 bg-surface-raised px-4 py-2';

interface BannerProps {
  icon: IconName;
  message: string;
  onPress?: () => void;
}

/** A slim, full-width status line under the header. */
export function Banner({ icon, message, onPress }: BannerProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={16} />
      <AppText variant="caption" maxScale={1.2} className="shrink">
        {message}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View role="status" className={BANNER_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <PressableBox aria-label={message} onPress={() => onPress()} className={BANNER_CLASS}>
      {content}
      <Icon name="chevron-forward" size={14} color="muted" />
    </PressableBox>
  );
}
