export const terms = {
  name: 'Term name',
  nameRequired: 'Give your term a name.',
  startDate: 'First day',
  endDate: 'Last day',
  endDateHint: 'Include finals week.',
  endBeforeStart: 'The last day can’t be before the first day.',
  suggestedName: { spring: 'Spring {{year}}', summer: 'Summer {{year}}', fall: 'Fall {{year}}' },
  ended: { title: '{{name}} is over', message: 'Ready for the next one?', action: 'New term' },
  timeZone: {
    label: 'Time zone',
    search: 'Search for a city',
    searchPlaceholder: 'Chicago',
    device: 'This phone’s time zone',
    noResults: 'No match. Try the nearest large city.',
  },
};
