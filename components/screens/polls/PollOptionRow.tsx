import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { MotionView } from '~/components/ui/MotionView';
import { PressableBox } from '~/components/ui/PressableBox';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useMotionDurationMs } from '~/components/ui/theme/useMotionDurationMs';
import { useTheme } from '~/components/ui/theme/useTheme';
import type { OptionResult } from '~/lib/board/polls';

type OptionRole = 'radio' | 'checkbox';

const SELECTION_ICONS: Record<OptionRole, { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

interface PollOptionRowProps {
  role: OptionRole;
  result: OptionResult;
  /** `false` until the votes are loaded. */
  hasCounts: boolean;
  isSelected: boolean;
  isClosed: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PollOptionRow({
  role,
  result,
  hasCounts,
  isSelected,
  isClosed,
  disabled,
  onPress,
}: PollOptionRowProps): ReactElement {
  const { label, voterIds, percentage, isLeading } = result;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const duration = useMotionDurationMs();
  const isLargeText = useIsLargeText();
  const count = voterIds.length;
  const isHighlighted = isClosed ? isLeading : isSelected;

  return (
    <PressableBox
      role={role}
      aria-checked={isSelected}
      aria-label={
        hasCounts ? t('board.poll.optionResult', { option: label, count, percentage }) : label
      }
      disabled={disabled}
      isDimmed={false}
      onPress={() => onPress()}
      className={joinClassNames(
        'justify-center overflow-hidden rounded-chip border',
        isHighlighted ? 'border-accent' : 'border-border'
      )}>
      <View className="absolute inset-0">
        <MotionView
          animate={{ width: `${percentage}%` }}
          transition={{ type: 'timing', duration }}
          style={{
            height: '100%',
            backgroundColor: colors[isHighlighted ? 'accent-tint' : 'surface-raised'],
          }}
        />
      </View>
      <View className="flex-row items-center gap-2 px-3 py-2.5">
        {isSelected ? (
          <Icon name={SELECTION_ICONS[role].selected} size={20} color="accent-text" />
        ) : (
          <Icon
            name={SELECTION_ICONS[role].unselected}
            size={20}
            color={isClosed ? 'track' : 'muted'}
          />
        )}
        <View className={joinClassNames('flex-1', !isLargeText && 'flex-row items-center gap-2')}>
          <AppText weight={isClosed && isLeading ? 'semibold' : 'regular'} className="shrink grow">
            {label}
          </AppText>
          {hasCounts && (
            <AppText variant="caption" color="muted">
              {`${count} · ${percentage}%`}
            </AppText>
          )}
        </View>
      </View>
    </PressableBox>
  );
}
