import { expect, test } from 'vitest';
import { createPathAllocator } from './archivePaths';

test.each([
  ['Química 第1章', 'Química 第1章'],
  ['../../notes', '_.._notes'],
  ['..', '_'],
  ['C:\\notes\n1?', 'C__notes_1_'],
  ['aux', '_aux'],
  ['🌊'.repeat(100), '🌊'.repeat(60)],
])('writes the name %j as the path segment %j', (name, segment) => {
  expect(createPathAllocator()([name, name], 'txt')).toBe(`${segment}/${segment}.txt`);
});

test('numbers names that differ only in case', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Notes', 'notes', 'Notes'].map((name) => allocatePath([name], 'pdf'));

  expect(paths).toEqual(['Notes.pdf', 'notes (2).pdf', 'Notes (3).pdf']);
});
