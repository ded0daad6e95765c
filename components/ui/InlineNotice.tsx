import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';
import { useAnnouncement } from './useAnnouncement';

interface InlineNoticeProps {
  tone: 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function InlineNotice({
  tone,
  message,
  action,
  className,
}: InlineNoticeProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View
      className={joinClassNames(
        'flex-row gap-2.5 rounded-chip px-3.5 py-3',
        isError ? 'bg-danger-tint' : 'bg-surface-raised',
        className
      )}>
      <Icon
        name={isError ? 'alert-circle' : 'information-circle'}
        size={19}
        color={isError ? 'danger' : 'muted'}
      />
      <View className="flex-1">
        <AppText role={isError ? 'alert' : undefined} variant="caption">
          {message}
        </AppText>
        {action && (
          <PressableBox
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 max-w-full justify-center self-start py-3">
            <AppText variant="caption" weight="semibold" color={isError ? 'danger' : 'accent-text'}>
              {action.label}
            </AppText>
          </PressableBox>
        )}
      </View>
    </View>
  );
}
