import { render, screen } from '@testing-library/react-native';
import { AnswerText } from './AnswerText';
import { convertToPlainText } from './convertToPlainText';

test('renders an image and a link as their text, without the URL', async () => {
  await render(
    <AnswerText markdown="![A cell](https://example.com/a.png) [More](https://example.com)" />,
  );

  expect(screen.getByText('A cell')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/example\.com|Image|"link"/);
});

test('converts Markdown to the plain text of a flashcard', () => {
  expect(convertToPlainText('**Osmosis** costs 0 \\* ATP.\n\n- Passive\n- Slow')).toBe(
    'Osmosis costs 0 * ATP.\n• Passive\n• Slow',
  );
});
