export const search = {
  title: 'Search',
  label: 'Search {{name}}',
  placeholder: 'A word or a phrase',
  offline: 'Searching a whole class needs a connection.',
  prompt: {
    title: 'What are you looking for?',
    message: 'I’ll look through every page, slide and transcript in this class.',
  },
  noResults: {
    title: 'No match',
    message: 'Nothing in this class mentions that. Try fewer or different words.',
  },
};
