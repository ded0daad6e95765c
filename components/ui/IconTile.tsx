import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = 46 }: IconTileProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-chip bg-accent-tint"
      style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.round(size * 0.48)} color="gradient" />
    </View>
  );
}
