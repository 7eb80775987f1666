import { expect, test, vi } from 'vitest';
import { createBatchLoader } from './batchLoader';

function createLoader() {
  const loadValues = vi.fn(async (keys) => new Map(keys.map((key) => [key, key.toUpperCase()])));
  return { loadValues, loadValue: createBatchLoader(loadValues) };
}

test('answers concurrent lookups with one call', async () => {
  const { loadValues, loadValue } = createLoader();

  const values = await Promise.all(['a', 'b', 'a'].map(loadValue));

  expect(values).toEqual(['A', 'B', 'A']);
  expect(loadValues.mock.calls).toEqual([[['a', 'b']]]);
});

test('does not answer a lookup from a call that started before it', async () => {
  const { loadValues, loadValue } = createLoader();
  loadValues.mockReturnValueOnce(new Promise(vi.fn()));
  void loadValue('a');
  await expect.poll(() => loadValues).toHaveBeenCalled();

  expect(await loadValue('a')).toBe('A');
});

test('fails only the lookups of a failed call', async () => {
  const { loadValues, loadValue } = createLoader();
  loadValues.mockRejectedValueOnce(new Error('The connection ended'));
  await expect(loadValue('a')).rejects.toThrow('The connection ended');

  expect(await loadValue('a')).toBe('A');
});
