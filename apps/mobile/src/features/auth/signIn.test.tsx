import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { fillField, pressButtons } from '../../../test/interactions';
import { advanceTime, renderSignedOut } from '../../../test/renderApp';

test('keeps the address and offers Retry when the server is unreachable', async () => {
  const { services } = await renderSignedOut('/welcome');
  services.connectivity.state.update({ isOnline: false });
  await fillField('Email', 'ada@school.edu');

  await pressButtons('Email me a code');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ada@school.edu')).toBeOnTheScreen();
});

test('keeps a wrong code and explains the error', async () => {
  await renderSignedOut('/verify?email=ada@school.edu', {
    'POST /auth/verify': () => createErrorResponse(400, 'invalid_code'),
  });

  await fillField('Code', '1234 5678');
  await advanceTime();

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12345678')).toBeOnTheScreen();
});

test("submits the address and the code of the mail's link", async () => {
  const verifyCode = jest.fn(() => createErrorResponse(400, 'invalid_code'));
  await renderSignedOut('/verify?email=ada%2Bbio%40school.edu&code=01234567', {
    'POST /auth/verify': verifyCode,
  });

  await pressButtons('Sign in');

  expect(verifyCode.mock.lastCall[0].body).toEqual({
    email: 'ada+bio@school.edu',
    code: '01234567',
  });
});

test('a link without an address opens Welcome', async () => {
  await renderSignedOut('/verify?code=01234567');
  await advanceTime();

  expect(screen.queryByLabelText('Code')).toBeNull();
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});
