import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '~/components/ui/AppText';
import { SvgGradient } from '~/components/ui/SvgGradient';
import { ACCENT_GRADIENT } from '~/components/ui/theme/tokens';
import { useTheme } from '~/components/ui/theme/useTheme';

/** `maxTextScale` keeps "100%" inside the ring. */
const RING_SIZES = {
  large: { diameter: 108, strokeWidth: 11, textVariant: 'number', maxTextScale: 1.15 },
  small: { diameter: 52, strokeWidth: 5, textVariant: 'label', maxTextScale: 1.1 },
} as const;

/** Returns a clockwise circle that starts at the top. A rotated `Circle` would rotate its gradient. */
function createCirclePath(center: number, radius: number): string {
  const topPoint = `${center} ${center - radius}`;
  const bottomPoint = `${center} ${center + radius}`;
  const arcCommand = `A ${radius} ${radius} 0 0 1`;
  return `M ${topPoint} ${arcCommand} ${bottomPoint} ${arcCommand} ${topPoint}`;
}

interface ProgressRingProps {
  percentage: number;
  size: keyof typeof RING_SIZES;
}

export function ProgressRing({ percentage, size }: ProgressRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const { diameter, strokeWidth, textVariant, maxTextScale } = RING_SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { d: createCirclePath(center, radius), strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress.ownProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}>
      <Svg width={diameter} height={diameter}>
        <SvgGradient id={gradientId} colors={ACCENT_GRADIENT} size={diameter} />
        <Path {...circleProps} stroke={colors['surface-raised']} />
        {percentage > 0 && (
          <Path
            {...circleProps}
            stroke={`url(#${gradientId})`}
            strokeDasharray={[(circumference * percentage) / 100, circumference]}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant={textVariant} weight="semibold" maxScale={maxTextScale}>
          {percentage}%
        </AppText>
      </View>
    </View>
  );
}
