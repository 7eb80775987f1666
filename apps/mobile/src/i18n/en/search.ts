export const search = {
  label: 'Search {{name}}',
  titles: 'By name',
  passages: 'Inside your materials',
  offline: 'I can find things by name, but looking inside materials needs a connection.',
  prompt: {
    title: 'What are you looking for?',
    message: 'I’ll look through this class’s deadlines, study sets, pages, slides and transcripts.',
  },
  noResults: {
    title: 'No match',
    message: 'Nothing in this class mentions that. Try fewer or different words.',
  },
};
