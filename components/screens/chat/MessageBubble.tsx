import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkedText } from '~/components/shared/LinkedText';
import { useCopyText } from '~/components/shared/useCopyText';
import { AppText } from '~/components/ui/AppText';
import { triggerHaptic } from '~/components/ui/haptics';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  /** The time or the delivery status. */
  caption?: string;
  accessibilityHint?: string;
}

export function MessageBubble({
  text,
  isOwn,
  caption,
  accessibilityHint,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const copyText = useCopyText();
  const columnClass = isOwn ? 'items-end pl-8' : 'items-start';
  const rowClass = isOwn ? 'flex-row-reverse items-end pl-11' : 'flex-row items-end';

  function copyMessage(): void {
    triggerHaptic('impact');
    copyText(text);
  }

  return (
    <View className={joinClassNames('gap-x-1.5', isLargeText ? columnClass : rowClass)}>
      {/* The text is the accessible element: an accessible parent would hide its links. */}
      <PressableBox
        role="none"
        accessible={false}
        onLongPress={copyMessage}
        className={joinClassNames(
          'shrink justify-center rounded-[20px] px-3.5 py-2.5',
          isLargeText ? 'max-w-full' : 'max-w-[82%]',
          isOwn ? 'rounded-br-md bg-accent' : 'rounded-tl-md bg-surface'
        )}>
        <LinkedText
          text={text}
          color={isOwn ? 'on-accent' : 'foreground'}
          linkColor={isOwn ? 'on-accent' : 'accent-text'}
          accessibilityRole="text"
          accessibilityHint={accessibilityHint}
          accessibilityActions={[{ name: 'copyMessage', label: t('common.copy') }]}
          onAccessibilityAction={copyMessage}
          onLongPress={copyMessage}
          suppressHighlighting
        />
      </PressableBox>
      {caption ? (
        <AppText variant="label" color="muted">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
