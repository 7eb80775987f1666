import { suggestNextTerm, suggestTerm, termFormSchema } from './terms.rules';

test.each([
  ['2027-01-10', 'Spring 2027'],
  ['2027-06-01', 'Summer 2027'],
  ['2027-08-01', 'Fall 2027'],
  ['2027-12-20', 'Spring 2028'],
])('on %s suggests %s', (today, expectedName) => {
  expect(suggestTerm(today).name).toBe(expectedName);
});

test.each([
  ['2027-05-14', 'Summer 2027', '2027-05-24'],
  ['2027-04-23', 'Summer 2027', '2027-05-24'],
  ['2027-03-19', 'Spring 2027', '2027-03-20'],
  ['2027-12-03', 'Spring 2028', '2028-01-11'],
])('after a term that ends on %s suggests %s from %s', (endDate, name, startDate) => {
  expect(suggestNextTerm(endDate, '2027-02-09')).toMatchObject({ name, startDate });
});

test('reports an end date before the start date on the end date field', () => {
  const { error } = termFormSchema.safeParse({
    name: 'Fall',
    startDate: '2027-08-24',
    endDate: '2027-08-23',
  });

  expect(error.issues).toMatchObject([{ path: ['endDate'] }]);
});
