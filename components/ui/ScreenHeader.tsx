import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableBox } from './PressableBox';

const MAX_TITLE_SCALE = 1.2;

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Any icon but the default is labelled "Close" instead of "Back". */
  backIcon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  onTitlePress?: () => void;
}

export function ScreenHeader({
  title,
  onBack,
  backIcon = 'chevron-back',
  left,
  right,
  onTitlePress,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);

  const titleText = title ? (
    <AppText
      role={onTitlePress ? undefined : 'heading'}
      variant="header"
      maxScale={MAX_TITLE_SCALE}
      numberOfLines={1}
      className="shrink">
      {title}
    </AppText>
  ) : null;

  // A spacer beside the narrower side centres the title, and shrinks before the title truncates.
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
      <View
        className="flex-row items-center"
        onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}>
        {onBack && (
          <IconButton
            icon={backIcon}
            label={t(backIcon === 'chevron-back' ? 'common.back' : 'common.close')}
            color="foreground"
            onPress={onBack}
          />
        )}
        {left}
      </View>
      <View className="flex-1 flex-row items-center justify-center">
        <View className="shrink" style={{ width: Math.max(rightWidth - leftWidth, 0) }} />
        <View className="max-w-full">
          {onTitlePress ? (
            <PressableBox
              aria-label={title}
              onPress={() => onTitlePress()}
              className="flex-row items-center gap-1">
              {titleText}
              <Icon name="chevron-down" size={16} color="muted" />
            </PressableBox>
          ) : (
            titleText
          )}
        </View>
        <View className="shrink" style={{ width: Math.max(leftWidth - rightWidth, 0) }} />
      </View>
      <View
        className="flex-row items-center"
        onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
}
