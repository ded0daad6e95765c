import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CountBadge } from '~/components/ui/CountBadge';
import { Icon } from '~/components/ui/Icon';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { PressableBox } from '~/components/ui/PressableBox';
import { useUnreadCounts } from '~/hooks/useUnreadCounts';

import type { GroupTabName, GroupTabProps } from './routes';

/** Below this window width, the longest label does not fit a fifth of the bar. */
const MIN_WIDTH_FOR_EQUAL_TABS = 360;

const TAB_ICONS = {
  Documents: 'document-text',
  Record: 'mic',
  Calendar: 'calendar',
  Board: 'megaphone',
  Chat: 'chatbubble-ellipses',
} as const;

export function GroupTabBar({
  state,
  navigation,
  insets,
  groupId,
}: BottomTabBarProps & GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const hasEqualTabs = useWindowDimensions().width >= MIN_WIDTH_FOR_EQUAL_TABS;
  const { board, chat } = useUnreadCounts(groupId);
  const unreadCounts: Partial<Record<GroupTabName, number>> = { Board: board, Chat: chat };

  return (
    <View
      role="tablist"
      className="flex-row bg-toolbar px-1"
      style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as GroupTabName;
        const isSelected = index === state.index;
        const label = t(`groups.tabs.${name}`);
        // The read state is written with a delay, so the selected tab's badge would flash.
        const count = isSelected ? 0 : (unreadCounts[name] ?? 0);
        return (
          <PressableBox
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('groups.withUnread', { label, count }) : label}
            onPress={() => navigation.navigate(name)}
            className={joinClassNames(
              'items-center gap-1 pb-2 pt-2.5',
              hasEqualTabs ? 'flex-1' : 'min-w-[18%] grow'
            )}>
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={26}
              color={isSelected ? 'gradient' : 'muted'}
            />
            {/* Anchored to the tab's right edge, so a wide badge grows to the left. */}
            <View className="absolute right-0 top-1 min-w-[46%] items-start">
              <CountBadge count={count} maxScale={1} />
            </View>
            <AppText
              variant="label"
              maxScale={1.1}
              numberOfLines={1}
              color={isSelected ? 'accent-text' : 'muted'}>
              {label}
            </AppText>
          </PressableBox>
        );
      })}
    </View>
  );
}
