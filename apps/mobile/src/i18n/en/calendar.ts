export const calendar = {
  studyPlan: 'Study Plan',
  views: { month: 'Month', week: 'Week', agenda: 'Agenda' },
  previous: { month: 'Previous month', week: 'Previous week' },
  next: { month: 'Next month', week: 'Next week' },
  filter: { title: 'Show on the calendar', allClasses: 'All classes' },
  dueLater: 'Due later this week',
  dueCount: '{{itemCount}} due',
  selected: 'Selected',
  emptyDay: { title: 'Nothing on this day', message: 'Tap + to add a deadline.' },
  emptyAgenda: {
    title: 'Nothing ahead',
    message: 'Deadlines from your syllabi show up here.',
    action: 'Add a deadline',
  },
  backlog: {
    overdue: { chip: '{{itemCount}} overdue', empty: 'Nothing is overdue' },
    undated: { chip: '{{itemCount}} with no date', empty: 'Everything has a date' },
    close: 'See what’s next',
  },
};
