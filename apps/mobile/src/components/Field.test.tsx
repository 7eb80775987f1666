import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Field } from './Field';

test('announces its error to a screen reader', async () => {
  await render(<Field label="Front" error="Enter a term" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a term');
});
