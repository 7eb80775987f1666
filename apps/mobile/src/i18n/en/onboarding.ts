export const onboarding = {
  step: 'Step {{stepNumber}} of 2',
  firstSync: { title: 'Fetching your semester', message: 'This only takes a moment.' },
  term: {
    title: 'Your term',
    message:
      'Hi! When does your term run? I use these dates to place the deadlines in your syllabi.',
  },
  reminders: {
    title: 'Reminders',
    headline: 'Never miss a deadline',
    message: 'I’ll nudge you the day before something is due, even when you have no signal.',
    sampleTitle: 'Problem Set 5',
    sampleClass: 'ECON 201',
    enable: 'Turn on reminders',
  },
};
