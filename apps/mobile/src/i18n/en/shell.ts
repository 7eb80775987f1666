export const shell = {
  tabs: {
    index: 'Home',
    calendar: 'Calendar',
    classes: 'Classes',
    tutor: 'Ask The Cat',
    progress: 'Progress',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved work is safe. Restart Syllacat to pick up where you left off.',
    restart: 'Restart',
  },
  notFound: {
    title: 'Nothing here',
    message: 'That link doesn’t lead anywhere in Syllacat.',
    goHome: 'Go to Home',
  },
};
