import type { progress as korean } from '../ko/progress';

export const progress: typeof korean = {
  title: 'Progress',
  ownProgress: 'Your progress',
  completedCount_one: '{{completedCount}} of {{count}} unit',
  completedCount_other: '{{completedCount}} of {{count}} units',
  nextUnit: 'Next: {{title}}',
  allCompleted: 'You finished every unit!',
  sections: {
    units: 'Units',
    members: 'Members',
  },
  memberProgress: 'Progress of {{name}}',
  empty: {
    title: 'No units yet',
    description: "Add what you'll study together, and see how far everyone has come.",
    cardDescription: 'Add units to get started',
  },
  add: {
    title: 'Add units',
    label: 'Unit names',
    placeholder: 'e.g. Binary search',
    hint: 'One unit per line. You can paste a table of contents.',
    titleTooLong: 'Keep each line to 200 characters or fewer.',
    tooManyUnits: 'A group can have up to 500 units.',
  },
  rename: {
    title: 'Rename',
    label: 'Unit name',
  },
  delete: {
    title: 'Delete this unit?',
    message: "“{{title}}” will be removed from every member's progress.",
  },
  creatorOnly: 'Only the member who added it or an admin can do this.',
  reorder: {
    title: 'Reorder units',
    description: 'Everyone sees the new order. Tap a unit to move it to the top or bottom.',
    moveUp: 'Move {{title}} up',
    moveDown: 'Move {{title}} down',
    moveToTop: 'Move to top',
    moveToBottom: 'Move to bottom',
    moved: '{{title}} moved to position {{position}}',
  },
};
