import { calculateAverageScore, calculateCourseGrade, calculateOutlook } from './grades.rules';

function buildScoredItem(weightPct, scoreEarned, scorePossible = null) {
  return { status: 'done', weightPct, scoreEarned, scorePossible };
}

function buildOpenItem(weightPct) {
  return { status: 'todo', weightPct, scoreEarned: null, scorePossible: null };
}

test('weights scores given as points and as percentages', () => {
  const grade = calculateCourseGrade([
    buildScoredItem(10, 18, 20),
    buildScoredItem(30, 70),
    buildOpenItem(60),
  ]);

  expect(grade).toMatchObject({ currentGrade: 75, scoredWeight: 40 });
});

test.each([
  ['has no weight', buildScoredItem(null, 90)],
  ['was reopened', { ...buildScoredItem(20, 90), status: 'todo' }],
])('ignores the score of an item that %s', (_description, item) => {
  expect(calculateCourseGrade([item]).currentGrade).toBeNull();
});

test('counts a score of zero', () => {
  expect(
    calculateCourseGrade([buildScoredItem(10, 0), buildScoredItem(10, 100)]).currentGrade,
  ).toBe(50);
});

test.each([
  [[40, 45], 15],
  [[33.3, 33.3, 33.3], 0],
])('reports the missing weight of %j as %d', (weights, expectedWeight) => {
  expect(calculateCourseGrade(weights.map(buildOpenItem)).missingWeight).toBe(expectedWeight);
});

test.each([
  [80, { status: 'reachable', neededAverage: 83.4 }],
  [90, { status: 'reachable', neededAverage: 100 }],
  [91, { status: 'outOfReach', bestGrade: 90 }],
  [30, { status: 'secured', worstGrade: 30 }],
])(
  'with 75 on 40 percent of the course, the outlook for a target of %d is %j',
  (targetGrade, expected) => {
    const grade = calculateCourseGrade([buildScoredItem(40, 75), buildOpenItem(60)]);

    expect(calculateOutlook(grade, targetGrade)).toMatchObject(expected);
  },
);

test('gives no outlook when the weights exceed 100', () => {
  expect(
    calculateOutlook(calculateCourseGrade([buildScoredItem(60, 90), buildOpenItem(60)]), 80).status,
  ).toBe('unknown');
});

test('averages the scored items alone', () => {
  const items = [buildScoredItem(null, 18, 20), buildScoredItem(null, 70), buildOpenItem(null)];

  expect(calculateAverageScore(items)).toBe(80);
});
