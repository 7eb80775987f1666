export const grades = {
  title: 'Grades',
  current: 'Current grade',
  average: 'Average score',
  averageHint: 'Give these scores a weight to see your grade.',
  noScores: 'No scores yet',
  noScoresHint: 'Tap an item below to add its score.',
  coverage: 'Covers {{weight}} of the course',
  summary: '{{grade}} so far',
  summaryHint: 'Track your scores and what you need',
  target: {
    title: 'What do I need on the rest?',
    label: 'Target grade',
    increase: 'Raise the target',
    decrease: 'Lower the target',
  },
  outlook: {
    reachable: {
      title: 'You need {{needed}}',
      message: 'That’s your average on the remaining {{remaining}} of the course.',
    },
    secured: {
      title: 'You’ve already made it',
      message: 'You finish with at least {{worst}}, whatever happens next.',
    },
    outOfReach: {
      title: 'That’s out of reach',
      message: 'With full marks on everything left, you finish with {{best}}.',
    },
    unknown: {
      title: 'Weights add up to {{total}}',
      message: 'That’s more than 100%, so I can’t work it out. Tap an item to fix its weight.',
    },
  },
  noWeights: {
    title: 'No weights yet',
    message: 'Tap an item and enter how much of your grade it’s worth.',
  },
  missingWeight:
    'Your weights add up to {{total}}. I count the other {{missing}} as work still to come.',
  items: 'Scores and weights',
  weight: '{{weight}} of grade',
  noWeight: 'No weight yet',
  points: '{{earned}} of {{possible}}',
  addScore: 'Add score',
  empty: {
    title: 'Nothing graded yet',
    message: 'Add your assignments and exams with their weights to see where you stand.',
    action: 'Add an item',
  },
};
