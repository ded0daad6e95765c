import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentKey } from '~/api/model/document';
import type { PostKind } from '~/api/model/post';
import type { Template } from '~/api/model/template';

export type SignInRoutes = {
  SignIn: undefined;
  Email: undefined;
  Code: { email: string };
};

export type GroupTabName = 'Documents' | 'Record' | 'Calendar' | 'Board' | 'Chat';

/** A route with a `groupId` is shown only while the user is a member of that group. */
export type AppRoutes = {
  GroupList: undefined;
  CreateGroup: undefined;
  JoinGroup: { inviteCode?: string } | undefined;
  GroupHome: { groupId: string; screen?: GroupTabName };
  Members: { groupId: string };
  GroupSettings: { groupId: string };
  Classification: { groupId: string };
  Progress: { groupId: string };

  Recorder: undefined;
  Import: { groupId: string };
  /** `segmentIndex` or `timeMs` opens the transcript at that line. */
  DocumentDetail: DocumentKey & { segmentIndex?: number; timeMs?: number };
  NewDocument: { groupId: string; template: Template };
  EditDocument: DocumentKey;
  VersionHistory: DocumentKey;
  VersionDetail: DocumentKey & { version: number };
  ResolveConflict: DocumentKey;
  Ask: { groupId: string };

  /** Without `groupId`, the user's tasks in all groups. */
  Tasks: { groupId?: string } | undefined;
  TaskDetail: { groupId: string; taskId: string };
  NewTask: { groupId: string };
  EventDetail: { groupId: string; eventId: string };
  /** Without `eventId`, a new event on the day of `dayMs`. */
  EditEvent: { groupId: string; eventId?: string; dayMs?: number };
  Notifications: undefined;

  PostDetail: { groupId: string; postId: string };
  /** Without `postId`, a new post of `kind`. */
  EditPost: { groupId: string; postId?: string; kind?: PostKind };
  PollDetail: { groupId: string; pollId: string };
  NewPoll: { groupId: string };

  Settings: undefined;
  DataUse: undefined;
  DeleteAccount: undefined;
  RefusedChanges: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;

export interface GroupTabProps {
  groupId: string;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppRoutes {}
  }
}
