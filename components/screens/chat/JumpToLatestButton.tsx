import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { PressableBox } from '~/components/ui/PressableBox';
import { FLOATING_SHADOW } from '~/components/ui/theme/tokens';

interface JumpToLatestButtonProps {
  newMessageCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  newMessageCount,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasNewMessages = newMessageCount > 0;
  const label = hasNewMessages
    ? t('chat.newMessages', { count: newMessageCount })
    : t('chat.jumpToLatest');

  return (
    <PressableBox
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-3 right-4 flex-row items-center justify-center rounded-full border border-border bg-toolbar px-2.5"
      style={FLOATING_SHADOW}>
      {hasNewMessages && (
        <AppText variant="caption" weight="semibold" color="accent-text" className="px-1.5">
          {label}
        </AppText>
      )}
      <Icon name="chevron-down" color={hasNewMessages ? 'accent-text' : 'foreground'} />
    </PressableBox>
  );
}
