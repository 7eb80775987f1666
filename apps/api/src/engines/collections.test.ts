import { expect, onTestFinished, test, vi } from 'vitest';
import { flatMapYielding } from './collections';

test('flatMapYielding lets other work run between slow items', async () => {
  let currentTime = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (currentTime += 100));
  onTestFinished(() => clock.mockRestore());
  const events: string[] = [];
  setImmediate(() => events.push('request'));

  await flatMapYielding(['first', 'second'], (item) => [events.push(item)]);

  expect(events).toEqual(['first', 'request', 'second']);
});
