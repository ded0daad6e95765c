import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AskScreen } from '~/components/screens/ask/AskScreen';
import { EditPostScreen } from '~/components/screens/board/EditPostScreen';
import { PostDetailScreen } from '~/components/screens/board/PostDetailScreen';
import { EditEventScreen } from '~/components/screens/calendar/EditEventScreen';
import { EventDetailScreen } from '~/components/screens/calendar/EventDetailScreen';
import { ClassificationScreen } from '~/components/screens/classification/ClassificationScreen';
import { DocumentDetailScreen } from '~/components/screens/documentDetail/DocumentDetailScreen';
import { EditDocumentScreen } from '~/components/screens/editor/EditDocumentScreen';
import { NewDocumentScreen } from '~/components/screens/editor/NewDocumentScreen';
import { CreateGroupScreen } from '~/components/screens/groups/CreateGroupScreen';
import { GroupListScreen } from '~/components/screens/groups/GroupListScreen';
import { JoinGroupScreen } from '~/components/screens/groups/JoinGroupScreen';
import { MembershipGate } from '~/components/screens/groups/MembershipGate';
import { GroupSettingsScreen } from '~/components/screens/members/GroupSettingsScreen';
import { MembersScreen } from '~/components/screens/members/MembersScreen';
import { NotificationsScreen } from '~/components/screens/notifications/NotificationsScreen';
import { NewPollScreen } from '~/components/screens/polls/NewPollScreen';
import { PollDetailScreen } from '~/components/screens/polls/PollDetailScreen';
import { ProgressScreen } from '~/components/screens/progress/ProgressScreen';
import { RecorderScreen } from '~/components/screens/record/RecorderScreen';
import { DataUseScreen } from '~/components/screens/settings/DataUseScreen';
import { DeleteAccountScreen } from '~/components/screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '~/components/screens/settings/SettingsScreen';
import { RefusedChangesScreen } from '~/components/screens/sync/RefusedChangesScreen';
import { NewTaskScreen } from '~/components/screens/tasks/NewTaskScreen';
import { TaskDetailScreen } from '~/components/screens/tasks/TaskDetailScreen';
import { TasksScreen } from '~/components/screens/tasks/TasksScreen';
import { ImportScreen } from '~/components/screens/transfer/ImportScreen';
import { ResolveConflictScreen } from '~/components/screens/versions/ResolveConflictScreen';
import { VersionDetailScreen } from '~/components/screens/versions/VersionDetailScreen';
import { VersionHistoryScreen } from '~/components/screens/versions/VersionHistoryScreen';

import { GroupNavigator } from './GroupNavigator';
import type { AppRoutes } from './routes';

const Stack = createNativeStackNavigator<AppRoutes>();

interface ScreenLayoutProps {
  route: { params?: object };
  children: ReactElement;
}

function renderScreenLayout({ route: { params }, children }: ScreenLayoutProps): ReactElement {
  return params && 'groupId' in params && typeof params.groupId === 'string' ? (
    <MembershipGate groupId={params.groupId}>{children}</MembershipGate>
  ) : (
    children
  );
}

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="GroupList" component={GroupListScreen} />
      <Stack.Screen name="GroupHome" component={GroupNavigator} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
      <Stack.Screen name="Classification" component={ClassificationScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      <Stack.Screen name="VersionHistory" component={VersionHistoryScreen} />
      <Stack.Screen name="VersionDetail" component={VersionDetailScreen} />
      <Stack.Screen name="Ask" component={AskScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="PollDetail" component={PollDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataUse" component={DataUseScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="RefusedChanges" component={RefusedChangesScreen} />
      {/* Not native modals, which on iOS would cover the recording bar and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
        <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
        <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
        <Stack.Screen name="EditDocument" component={EditDocumentScreen} />
        <Stack.Screen name="ResolveConflict" component={ResolveConflictScreen} />
        <Stack.Screen name="NewTask" component={NewTaskScreen} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} />
        <Stack.Screen name="EditPost" component={EditPostScreen} />
        <Stack.Screen name="NewPoll" component={NewPollScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
