import type { notifications as korean } from '../ko/notifications';

export const notifications: typeof korean = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  dueAt: 'Due {{date}}',
  startAt: 'Starts {{date}}',
  olderNeedNetwork: "Older notifications will load when you're back online.",
  empty: {
    title: 'No notifications yet',
    description: 'Finished minutes, deadlines, events and new notices will appear here.',
    action: 'Notification settings',
  },
  kinds: {
    minutesReady: 'The minutes are ready',
    processingFailed: "Your recording couldn't be processed",
    taskAssigned: '{{name}} assigned you a task',
    taskExtracted: 'You have a task from a meeting',
    taskDue: 'A deadline is coming up',
    eventStarting: 'An event is about to start',
    noticePosted: '{{name}} posted a notice',
    pollOpened: '{{name}} started a poll',
    commentPosted: '{{name}} commented on your post',
  },
  permission: {
    turnOn: 'Turn on notifications',
    pushes: {
      undetermined: 'Hear about deadlines, events and news even when Doran is closed.',
      denied:
        "Notifications for Doran are off in your phone's settings, so you'll only see them here.",
    },
    reminders: {
      undetermined: "Your task reminders can't ring on this phone until notifications are on.",
      denied:
        "Your task reminders won't ring, because notifications for Doran are off in your phone's settings.",
    },
  },
  reminder: {
    title: 'Task reminder',
    exactAlarm:
      "Reminders ring on time only if Doran is allowed under “Alarms & reminders” in your phone's settings.",
  },
};
