import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';

interface OptionTileProps {
  icon: IconName;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionTile({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  return (
    <PressableBox
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={joinClassNames(
        'grow rounded-card border-2 bg-surface px-3.5 py-3',
        isSelected ? 'border-accent' : 'border-surface'
      )}>
      <Icon name={icon} color="gradient" />
      <AppText variant="rowTitle" className="mt-1">
        {title}
      </AppText>
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
      {isSelected && (
        <View className="absolute right-2.5 top-2.5">
          <Icon name="checkmark-circle" size={20} color="accent-text" />
        </View>
      )}
    </PressableBox>
  );
}
