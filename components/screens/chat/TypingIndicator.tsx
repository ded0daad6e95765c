import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MemberLabel } from '~/components/shared/useMemberLookup';
import { AppText } from '~/components/ui/AppText';
import { MotionView } from '~/components/ui/MotionView';

const PULSE_DURATION_MS = 500;
const DOT_DELAYS_MS = [0, 160, 320];

interface TypingIndicatorProps {
  getMember: (userId: string | null) => MemberLabel;
  userIds: string[];
}

/** Keeps its height while nobody is typing, so that the messages do not move. */
export function TypingIndicator({ getMember, userIds }: TypingIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [firstUserId, ...otherUserIds] = userIds;

  if (firstUserId === undefined) {
    return <View className="h-8" />;
  }
  const { name } = getMember(firstUserId);
  return (
    <View className="min-h-8 flex-row items-center gap-2 px-4">
      <View aria-hidden className="flex-row gap-[3px]">
        {DOT_DELAYS_MS.map((delay) => (
          <MotionView
            key={delay}
            from={{ opacity: isMotionReduced ? 1 : 0.3 }}
            animate={{ opacity: 1 }}
            transition={{
              type: 'timing',
              duration: PULSE_DURATION_MS,
              delay,
              loop: !isMotionReduced,
            }}>
            <View className="h-[5px] w-[5px] rounded-full bg-muted" />
          </MotionView>
        ))}
      </View>
      <AppText
        variant="caption"
        color="muted"
        maxScale={1.4}
        numberOfLines={1}
        ellipsizeMode="middle"
        className="shrink">
        {otherUserIds.length === 0
          ? t('chat.typing.onePerson', { name })
          : t('chat.typing.severalPeople', { name, count: otherUserIds.length })}
      </AppText>
    </View>
  );
}
