import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { isEqual, pick } from 'es-toolkit';
import { use } from 'react';

import type { NotificationTarget } from '~/api/model/notificationTarget';
import type { AppRoutes } from '~/navigation/routes';

type Container = NavigationContainerRef<ParamListBase>;
type AppRoute = {
  [Name in keyof AppRoutes]: { name: Name; params: AppRoutes[Name] };
}[keyof AppRoutes];

function getTargetRoute({ subjectType, groupId, subjectId }: NotificationTarget): AppRoute {
  switch (subjectType) {
    case 'task':
      return { name: 'TaskDetail', params: { groupId, taskId: subjectId } };
    case 'event':
      return { name: 'EventDetail', params: { groupId, eventId: subjectId } };
    case 'document':
      return { name: 'DocumentDetail', params: { groupId, documentId: subjectId } };
    case 'post':
      return { name: 'PostDetail', params: { groupId, postId: subjectId } };
    case 'poll':
      return { name: 'PollDetail', params: { groupId, pollId: subjectId } };
    case 'chat':
      return { name: 'GroupHome', params: { groupId } };
    case 'recorder':
      return { name: 'Recorder', params: undefined };
  }
}

/** Returns the root of the navigation tree, which also works outside a screen. */
export function useNavigationContainer(): Container {
  const container = use(NavigationContainerRefContext);
  if (!container) {
    throw new Error('useNavigationContainer was called outside NavigationContainer');
  }
  return container;
}

export function isTargetVisible(container: Container, target: NotificationTarget): boolean {
  if (target.subjectType === 'chat' && container.getCurrentRoute()?.name !== 'Chat') {
    return false;
  }
  const { name, params = {} } = getTargetRoute(target);
  const topRoute = container.getRootState()?.routes.at(-1);
  const topParams: Record<string, unknown> = { ...topRoute?.params };
  return topRoute?.name === name && isEqual(pick(topParams, Object.keys(params)), params);
}

export function openTarget(container: Container, target: NotificationTarget): void {
  if (isTargetVisible(container, target)) {
    return;
  }
  const { name, params } = getTargetRoute(target);
  if (name === 'GroupHome') {
    container.navigate(name, { ...params, screen: 'Chat' }, { pop: true });
  } else if (name === 'Recorder') {
    container.navigate(name, undefined, { pop: true });
  } else {
    // `navigate` would reuse an open screen of that name, with the text typed for another subject.
    container.dispatch(StackActions.push(name, params));
  }
}
