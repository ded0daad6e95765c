import type { tasks as korean } from '../ko/tasks';

export const tasks: typeof korean = {
  title: 'Tasks',
  allGroupsTitle: 'My tasks',
  actionItems: 'Action items',
  add: 'Add task',
  scopes: {
    mine: 'Mine',
    group: 'Group',
  },
  sections: {
    overdue: 'Overdue',
    today: 'Today',
    thisWeek: 'This week',
    later: 'Later',
    noDeadline: 'No deadline',
    done: 'Done',
  },
  empty: {
    mine: {
      title: 'Nothing on your list',
      description: 'What you take on in a meeting shows up here.',
    },
    group: {
      title: 'No tasks yet',
      description: 'Record a meeting and its action items will appear here.',
    },
    showGroup: "See the group's tasks",
  },
  chooseGroup: 'Add to which group?',
  assignee: {
    label: 'Assignee',
    none: 'Unassigned',
    self: '{{name}} (you)',
    take: 'Take this task',
    taken: 'Assigned to you and marked done',
    needsNetwork: 'Taking or reassigning a task needs an internet connection.',
    clearsReminder: 'Handing the task to someone else removes its reminder.',
  },
  deadline: {
    label: 'Deadline',
    add: 'Add a deadline',
  },
  reminder: {
    label: 'Reminder',
    add: 'Add a reminder',
    at: 'Reminder {{time}}',
    inPast: 'That time has passed. Choose a time in the future.',
  },
  source: {
    title: 'Where it came up',
    document: 'Source document',
    open: 'Open document: {{title}}',
    quote: '“{{text}}”',
  },
  form: {
    header: 'New task',
    title: 'Task',
    titlePlaceholder: 'What needs to be done?',
    addedToGroup: "Added to the group's tasks",
  },
  detail: {
    header: 'Task',
    rename: 'Rename task',
    delete: 'Delete task',
    readOnly: 'This task belongs to {{name}}. Only they can edit or complete it.',
  },
  deleted: 'Task deleted',
  undo: 'Undo',
  summary: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
    dueThisWeek: 'due this week',
    overdue: 'overdue',
    nextEvent: 'next event',
    hint: 'Opens your tasks in all groups',
  },
};
