import { isShortAnswerCorrect } from './shortAnswer.rules';

test.each([
  ['CYTOPLASM', 'Cytoplasm'],
  ['  the cytoplasm. ', 'Cytoplasm'],
  ['sodium potassium pump', 'The sodium-potassium pump'],
  ['ficks law', 'Fick’s law'],
  ['cellwall', 'Cell wall'],
  ['laissez faire', 'Laissez-faire'],
  ['deja vu', 'Déjà vu'],
  ['mitocondria', 'Mitochondria'],
  ['osmoiss', 'Osmosis'],
  ['ions', 'Ion'],
  ['1000', '1,000'],
  ['.50', '0.5'],
  ['14th amendment', 'Fourteenth Amendment'],
  ['photosystem 2', 'Photosystem II'],
  ['co2', 'CO₂'],
  ['covid 19', 'COVID-19'],
])('accepts "%s" for "%s"', (response, answer) => {
  expect(isShortAnswerCorrect(response, answer, [])).toBe(true);
});

test.each([
  ['', 'Osmosis'],
  ['?', '%'],
  ['1777', '1776'],
  ['120000', '130000'],
  ['5', '-5'],
  ['15', '1.5'],
  ['12', '1/2'],
  ['Louis XVII', 'Louis XVIII'],
  ['Photosystem I', 'Photosystem II'],
  ['eight', 'Eighty'],
  ['vitamin', 'Vitamin A'],
  ['vitamin C', 'Vitamin A'],
  ['C', 'C++'],
  ['meiosis', 'Mitosis'],
  ['hypotonic', 'Hypertonic'],
  ['macroeconomics', 'Microeconomics'],
  ['transport', 'Active transport'],
])('rejects "%s" for "%s"', (response, answer) => {
  expect(isShortAnswerCorrect(response, answer, [])).toBe(false);
});

test('another term of the quiz is not a typo', () => {
  expect(isShortAnswerCorrect('alkene', 'Alkane', ['Alkene'])).toBe(false);
});
