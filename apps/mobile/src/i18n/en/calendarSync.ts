export const calendarSync = {
  title: 'Calendar sync',
  off: 'Show deadlines in your phone’s calendar',
  on: 'Deadlines are in your phone’s calendar',
  running: 'Updating your phone’s calendar…',
  locked: 'Comes with Premium',
  linkLabel: 'Open in Syllacat:',
  denied: {
    title: 'No calendar access',
    message: 'Syllacat needs full access to add its own calendar.',
  },
  failed: 'Your phone’s calendar didn’t accept the latest changes.',
};
