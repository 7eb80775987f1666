import { expect, test } from 'vitest';
import { readSubject } from './subjects';

test.each([
  'What Is Erosion?',
  'Introduction to Erosion',
  'Lec05 - Erosion',
  '012 Notes 03-14 Erosion',
  'Erosion (Hutton, 1788)',
])('%j names its subject', (heading) => {
  expect(readSubject(heading)).toBe('Erosion');
});

test.each([
  'Advantages',
  'Practice Problem',
  'Lecture 4',
  'May 28th',
  'Rivers are lazy',
  'Q = A v',
])('%j names no subject', (heading) => {
  expect(readSubject(heading)).toBeNull();
});
