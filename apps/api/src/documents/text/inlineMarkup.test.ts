import { expect, test } from 'vitest';
import { parseInlineMarkup } from './inlineMarkup';

test.each([
  ['inline HTML', 'CO<sub>2</sub> is <u>denser</u>', 'CO2 is denser'],
  ['an image', 'Map: ![Screen Shot 12](img/map.png)', 'Map: '],
  ['an embedded file', 'Map: ![[map.png]]', 'Map: '],
  ['wiki links', '[[Lava]] leaves the [[Volcanic vents|vent]]', 'Lava leaves the vent'],
  ['code spans', 'Call `sort` first', 'Call sort first'],
  ['a superscript', '10<sup>3</sup> m', '10^3 m'],
  ['an exponent of two terms', '2<sup>n+1</sup>', '2^(n+1)'],
  ['an ordinal suffix', 'Due 3<sup>rd</sup> May', 'Due 3rd May'],
  ['a code span around HTML', 'Use `<img src="map.png">` here', 'Use <img src="map.png"> here'],
  ['reference marks', 'Dunes move[^1]. ^4fe21a', 'Dunes move.'],
  ['struck-through text', 'Quiz: ~~Oct 5~~ Oct 12', 'Quiz: Oct 12'],
])('removes the syntax of %s', (_description, source, expectedText) => {
  expect(parseInlineMarkup(source).text).toBe(expectedText);
});

test.each(['==dune==', '***dune***', '<b>dune</b>'])('reads %s as a bold term', (source) => {
  expect(parseInlineMarkup(source)).toEqual({ text: 'dune', boldTerms: ['dune'] });
});

test.each(['if a == b and c == d', 'a List<Item> where x<b and y>2', 'grid = [[1, 2], [3, 4]]'])(
  'keeps %j',
  (source) => {
    expect(parseInlineMarkup(source).text).toBe(source);
  },
);
