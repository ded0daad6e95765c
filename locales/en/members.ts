import type { members as korean } from '../ko/members';

export const members: typeof korean = {
  admin: 'Admin',
  ownName: '{{name}} (you)',
  invite: {
    title: 'Invite code',
    description: 'Anyone with this code or its link can join and see everything in the group.',
    share: 'Share invite',
    copyCode: 'Copy code',
    copyLink: 'Copy link',
    message:
      'Join “{{groupName}}” on Doran. Enter the code {{inviteCode}} in the app, or open {{url}}',
    adminOnly: 'To invite someone, ask an admin for the invite code.',
  },
  rotate: {
    title: 'Get a new code',
    question: 'Replace the invite code?',
    message: 'The code and links you have already sent will stop working. Current members stay.',
    confirm: 'Replace',
    done: 'The invite code was replaced',
  },
  aliases: {
    title: 'Edit aliases',
    description: 'Other names used in meetings',
    label: 'Aliases',
    placeholder: 'e.g. Minsu, 김 팀장',
    hint: 'Separate them with commas. A task given to one of these names in a meeting goes to this member.',
    footer:
      'Add the names used in meetings as aliases, so that action items reach the right person.',
    tooMany: 'Add at most 10 aliases.',
    tooLong: 'Use at most 30 characters for each alias.',
  },
  promote: {
    title: 'Make admin',
    question: 'Make {{name}} an admin?',
    message: 'Admins can invite and remove members, and delete the group.',
    confirm: 'Promote',
  },
  demote: {
    title: 'Remove admin role',
    onlyAdmin: 'Make another member an admin first.',
    question: 'Remove the admin role from {{name}}?',
    message: '{{name}} stays in the group. Only another admin can give the role back.',
    confirm: 'Remove role',
  },
  remove: {
    title: 'Remove from group',
    question: 'Remove {{name}}?',
    message:
      'They lose access at once, and their open tasks become unassigned. What they shared stays. The invite code is replaced.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  rename: {
    title: 'Rename group',
  },
  createdOn: 'Created {{date}}',
  leave: {
    title: 'Leave group',
    question: 'Leave this group?',
    message:
      'You lose access to “{{groupName}}”, your unsaved drafts there are deleted, and your open tasks become unassigned. What you shared stays in the group.',
    successor: '{{name}} becomes the admin.',
    lastMember: 'You are the last member, so leaving deletes the group.',
    confirm: 'Leave',
    confirmDeletion: 'Leave and delete',
    done: 'You left the group',
  },
  delete: {
    title: 'Delete group',
    description: 'For every member, with all its data',
    question: 'Delete this group for everyone?',
    message:
      'All recordings, documents, tasks, events, posts and messages in “{{groupName}}” will be lost for good.',
    done: 'The group was deleted',
  },
};
