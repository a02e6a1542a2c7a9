export const reminders = {
  title: 'Reminders',
  workoutTitle: 'Today’s workout is ready',
  habitTitle: {
    check: 'Two minutes still counts',
    count: 'One at a time adds up',
    avoid: 'You planned to go without today',
  },
  summary: {
    class: 'Classes at {{time}}',
    weekend: 'Weekends at {{time}}',
    habit: 'Habits at {{time}}',
    off: 'Off',
  },
  classReminders: 'Class reminders',
  classTime: 'Class reminder time',
  weekendSwitch: 'Different time at weekends',
  weekendTime: 'Weekend reminder time',
  habitReminders: 'Habit reminders',
  habitTime: 'Habit reminder time',
  help: 'We stay quiet once it’s done, and while you’re paused. A habit can also have its own reminder, which you set on its screen.',
  denied:
    'Notifications are off for Daylily. To allow them, open your phone’s Settings, then Notifications, then Daylily.',
  openSettings: 'Open phone settings',
};
