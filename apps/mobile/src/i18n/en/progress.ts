export const progress = {
  title: 'Progress',
  notStarted: 'Not started',
  needsAttention: 'Needs attention',
  practiceTopics: 'Practice these',
  streak: '{{count}}-day streak',
  mastery: 'Mastery',
  topicScore: '{{correctCount}} of {{totalCount}}',
  drill: 'Drill weak topics',
  minutes: {
    title: 'Study minutes by week',
    thisWeek: '{{duration}} this week',
    week: 'Week of {{date}}: {{duration}}',
    empty: 'Time with flashcards, quizzes, guides and study blocks adds up here.',
  },
  noClasses: {
    title: 'Your progress starts here',
    message: 'Add a class and study its material to see what you know and what needs work.',
  },
  noTopics: {
    title: 'No topics yet',
    message: 'Make flashcards or questions for {{name}}, and its topics show up here.',
    action: 'Make a study set',
  },
};
