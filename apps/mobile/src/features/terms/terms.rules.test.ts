import { suggestTerm, termFormSchema } from './terms.rules';

test.each([
  ['2027-01-10', 'Spring 2027'],
  ['2027-06-01', 'Summer 2027'],
  ['2027-08-01', 'Fall 2027'],
  ['2027-12-20', 'Spring 2028'],
])('on %s suggests %s', (today, expectedName) => {
  expect(suggestTerm(today).name).toBe(expectedName);
});

test('reports an end date before the start date on the end date field', () => {
  const { error } = termFormSchema.safeParse({
    name: 'Fall',
    startDate: '2027-08-24',
    endDate: '2027-08-23',
  });

  expect(error.issues).toMatchObject([{ path: ['endDate'] }]);
});
