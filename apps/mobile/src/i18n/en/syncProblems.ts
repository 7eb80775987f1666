export const syncProblems = {
  title_one: '1 change didn’t sync',
  title_other: '{{count}} changes didn’t sync',
  message: 'Still saved on this phone.',
  show: 'See why',
  otherRecords_one: '1 other change',
  otherRecords_other: '{{count}} other changes',
  waitingForParent: 'It belongs to something that isn’t in your account.',
  retry: 'Try again',
  discard: {
    action: 'Discard changes',
    title: 'Discard these changes?',
    message: 'They exist only on this phone, and will be gone for good.',
  },
};
