import type { groups as korean } from '../ko/groups';

export const groups: typeof korean = {
  title: 'Groups',
  yourGroups: 'Your groups',
  allGroups: 'All groups',
  switchGroup: 'Switch group',
  tasks: 'Tasks',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  withUnread: '{{label}}, {{count}} unread',
  tabs: {
    Documents: 'Documents',
    Record: 'Record',
    Calendar: 'Calendar',
    Board: 'Board',
    Chat: 'Chat',
  },
  menu: {
    Progress: 'Progress',
    Members: 'Members and invite',
    Classification: 'Projects and tags',
    GroupSettings: 'Group settings',
  },
  types: {
    company: 'Company',
    club: 'Club',
    study: 'Study',
    project: 'Project',
    family: 'Family',
  },
  typeDescriptions: {
    company: 'Teams at work',
    club: 'Hobbies, meetups',
    study: 'Tracks progress too',
    project: 'One shared goal',
    family: 'Family and close friends',
  },
  empty: {
    title: 'No groups yet',
    description: 'Create a group or join one to record your first meeting.',
  },
  create: {
    title: 'Create group',
    header: 'New group',
    name: 'Group name',
    namePlaceholder: 'e.g. Launch team',
    type: 'Type',
    submit: 'Create',
  },
  join: {
    title: 'Join by invite code',
    header: 'Join a group',
    heading: 'Enter the invite code',
    description:
      "It's the 8 characters from the group's admin. Members will see your name once you join.",
    label: 'Invite code',
    submit: 'Join',
    full: 'This group is full.',
  },
  unavailable: {
    title: 'This group is no longer available',
    description: 'It was deleted, or you are no longer a member.',
    action: 'See your groups',
  },
};
