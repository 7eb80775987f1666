import { render, screen } from '@testing-library/react-native';
import { ListRow } from './ListRow';

test.each([
  ['checkbox', false],
  ['radio', true],
])('a checked row has the role %s if isSingleChoice is %s', async (role, isSingleChoice) => {
  await render(
    <ListRow title="Notes" isChecked isSingleChoice={isSingleChoice} onPress={jest.fn()} />,
  );

  expect(screen.getByRole(role, { name: 'Notes' })).toBeChecked();
});
