export const items = {
  types: {
    assignment: 'Assignment',
    exam: 'Exam',
    quiz: 'Quiz',
    reading: 'Reading',
    other: 'Other',
  },
  fields: {
    title: 'Title',
    titleRequired: 'Give it a title.',
    type: 'Type',
    dueDate: 'Due date',
    dueTime: 'Time',
    weight: 'Weight (% of grade)',
  },
};
