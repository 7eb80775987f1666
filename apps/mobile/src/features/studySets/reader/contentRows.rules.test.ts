import { estimateReadingMinutes, getLeadingTerm, listContentRows } from './contentRows.rules';

function buildSection(fields) {
  return { heading: 'Transport', points: [], keyTerms: [], selfChecks: [], ...fields };
}

test("a summary's section has no subheading", () => {
  const rows = listContentRows([buildSection({ points: [{ text: 'Water moves.' }] })]);

  expect(rows.map(({ type }) => type)).toEqual(['heading', 'points']);
});

test('each key term is a row of one card', () => {
  const rows = listContentRows([buildSection({ keyTerms: [{ term: 'Pump' }, { term: 'Pore' }] })]);

  expect(rows.slice(1)).toMatchObject([
    { name: 'keyTerms' },
    { keyTerm: { term: 'Pump' }, isFirst: true, isLast: false },
    { keyTerm: { term: 'Pore' }, isFirst: false, isLast: true },
  ]);
});

test.each([
  ['Pump: moves ions uphill.', 'Pump:'],
  ['The ratio is 3:2.', ''],
])('the leading term of "%s" is "%s"', (point, expected) => {
  expect(getLeadingTerm(point)).toBe(expected);
});

test('rounds the reading time up', () => {
  const points = [{ text: Array(201).fill('word').join(' ') }];

  expect(estimateReadingMinutes([buildSection({ points })])).toBe(2);
});
