import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { BoardScreen } from '~/components/screens/board/BoardScreen';
import { CalendarScreen } from '~/components/screens/calendar/CalendarScreen';
import { ChatScreen } from '~/components/screens/chat/ChatScreen';
import { DocumentsScreen } from '~/components/screens/documents/DocumentsScreen';
import { GroupHeader } from '~/components/screens/groups/GroupHeader';
import { RecordScreen } from '~/components/screens/record/RecordScreen';
import { Screen } from '~/components/ui/Screen';

import { GroupTabBar } from './GroupTabBar';
import type { GroupTabName, GroupTabProps, ScreenProps } from './routes';

const Tab = createBottomTabNavigator<Record<GroupTabName, undefined>>();

const TABS: [GroupTabName, ComponentType<GroupTabProps>][] = [
  ['Documents', DocumentsScreen],
  ['Record', RecordScreen],
  ['Calendar', CalendarScreen],
  ['Board', BoardScreen],
  ['Chat', ChatScreen],
];

export function GroupNavigator({ route }: ScreenProps<'GroupHome'>): ReactElement {
  const { groupId } = route.params;
  return (
    <Screen edges={['top', 'left', 'right']}>
      <GroupHeader groupId={groupId} />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <GroupTabBar {...props} groupId={groupId} />}>
        {TABS.map(([name, TabScreen]) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabScreen key={groupId} groupId={groupId} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  );
}
