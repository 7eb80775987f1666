export const upgrade = {
  headlines: {
    general: { title: 'Get more from the Cat', message: 'Everything in Free, and Premium adds:' },
    classes: {
      title: 'Room for every class',
      message: 'Free covers {{classCount}} classes. Premium adds:',
    },
    tutor: {
      title: 'Keep asking the Cat',
      message: 'Free covers {{messageCount}} messages a day. Premium adds:',
    },
    studyTools: { title: 'Walk in exam-ready', message: 'Go beyond flashcards. Premium adds:' },
    studyPlan: {
      title: 'Let the Cat plan it',
      message: 'Know what’s next. Premium adds:',
    },
    reminders: { title: 'Reminders your way', message: 'Pick when you’re nudged. Premium adds:' },
    calendarSync: {
      title: 'One calendar for it all',
      message: 'See deadlines everywhere. Premium adds:',
    },
    purchased: { title: 'Welcome to Premium', message: 'All of this is yours now:' },
    classLimit: {
      title: 'That’s a full load',
      message:
        'Premium covers {{classCount}} active classes. Make one read-only to add another. Nothing in it is deleted.',
    },
  },
  benefits: {
    classes: 'Up to {{classCount}} classes',
    tutor: 'Unlimited Ask The Cat',
    studyPlan: 'A study plan that builds itself',
    studyTools: 'Practice exams, guides and drills',
    reminders: 'Smart reminders and calendar sync',
    priority: 'Your files processed first',
  },
  plans: {
    year: { name: 'Yearly', note: '{{monthlyPrice}} a month' },
    month: { name: 'Monthly', note: 'Cancel anytime' },
  },
  buy: 'Get Premium',
  waiting: 'Waiting for the store',
  activate: 'Activate Premium',
  addClass: 'Add your next class',
  restore: 'Restore purchase',
  offline: 'Reconnect to get Premium.',
  notices: {
    pending: {
      title: 'Waiting for approval',
      message: 'Premium starts as soon as the store approves it.',
    },
    unavailable: {
      title: 'Not available yet',
      message: 'Premium can’t be bought in the app just yet. Free keeps working in the meantime.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription.',
    },
    unsent: {
      title: 'Your purchase is safe',
      message: 'Premium starts as soon as we can reach Syllacat. You won’t pay twice.',
    },
    timed_out: {
      title: 'The store didn’t answer',
      message: 'Try again. If you were charged, tap Restore purchase.',
    },
    refused: {
      title: 'The store declined that',
      message: 'You weren’t charged. Check your payment method.',
    },
    invalid: {
      title: 'We couldn’t confirm that',
      message: 'If you were charged, tap Restore purchase.',
    },
    failed: { title: 'That didn’t work', message: 'The store had a problem. Please try again.' },
  },
  lapse: {
    title: 'Pick {{classCount}} active classes',
    message: 'Your Premium has ended. Classes you don’t pick are read-only until you renew.',
    pickMore: 'Pick {{missingCount}} more',
    confirm: 'Keep these {{classCount}} active',
    renew: 'Renew Premium',
    banner: {
      title: 'Premium has ended',
      message: 'Choose {{classCount}} classes to keep uploading and asking the Cat.',
      action: 'Choose',
    },
  },
  activeClasses: {
    title: 'Active classes',
    manage: 'Choose active classes',
    upgrade: 'Keep more with Premium',
    message: 'An unchecked class becomes read-only and leaves Home. Nothing in it is deleted.',
    excess: 'Your plan covers {{maxClassCount}} classes. Uncheck {{excessCount}}.',
    offline: 'Reconnect to save your choice.',
  },
};
