import { expect, test } from 'vitest';
import { formatSingular } from './choiceForms';

test.each([
  ['giant viruses', 'Giant virus'],
  ['calories', 'Calorie'],
  ['unconformities', 'Unconformity'],
  ['marshes', 'Marsh'],
  ['Fault Lines', 'Fault line'],
  ['tectonics', 'Tectonics'],
  ['testing soils', 'Testing soils'],
])('the choice for %j is %j', (term, expectedChoice) => {
  expect(formatSingular({ term, termKind: 'noun' })).toBe(expectedChoice);
});
