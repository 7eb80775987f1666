import { render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { Skeleton } from './Skeleton';

// test/setup.ts turns reduced motion on.
test('is visible without its animation', async () => {
  await render(<Skeleton />);

  expect(screen.getByLabelText('Loading')).toBeVisible();
});
