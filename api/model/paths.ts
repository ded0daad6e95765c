export type GroupCollectionName =
  | 'members'
  | 'private'
  | 'projects'
  | 'tags'
  | 'recordings'
  | 'documents'
  | 'passages'
  | 'tombstones'
  | 'tasks'
  | 'events'
  | 'posts'
  | 'polls'
  | 'messages'
  | 'typing'
  | 'studyUnits'
  | 'studyProgress';

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getUserCollectionPath(
  userId: string,
  collectionName: 'readStates' | 'notifications'
): string {
  return `${getUserPath(userId)}/${collectionName}`;
}

export function getGroupPath(groupId: string): string {
  return `groups/${groupId}`;
}

export function getCollectionPath(groupId: string, collectionName: GroupCollectionName): string {
  return `${getGroupPath(groupId)}/${collectionName}`;
}

export function getEntityPath(
  groupId: string,
  collectionName: GroupCollectionName,
  entityId: string
): string {
  return `${getCollectionPath(groupId, collectionName)}/${entityId}`;
}

export function getInvitePath(groupId: string): string {
  return getEntityPath(groupId, 'private', 'invite');
}

export function getDocumentSubcollectionPath(
  groupId: string,
  documentId: string,
  collectionName: 'versions' | 'transcriptPages' | 'links'
): string {
  return `${getEntityPath(groupId, 'documents', documentId)}/${collectionName}`;
}

export function getCommentsPath(groupId: string, postId: string): string {
  return `${getEntityPath(groupId, 'posts', postId)}/comments`;
}

export function getVotesPath(groupId: string, pollId: string): string {
  return `${getEntityPath(groupId, 'polls', pollId)}/votes`;
}
