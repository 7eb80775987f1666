import { renderRouter } from 'expo-router/testing-library';
import { redirectSystemPath } from './redirectSystemPath';

test('the sign-in link keeps the plus sign of an address', async () => {
  jest
    .spyOn(jest.requireMock('expo-linking'), 'getLinkingURL')
    .mockReturnValue('syllacat://verify?email=ada%2Bbio%40school.edu&code=01234567');

  const rendering = renderRouter(
    { index: () => null, verify: () => null, '+native-intent': { redirectSystemPath } },
    { initialUrl: null },
  );
  await rendering;

  expect(rendering.getSearchParams()).toEqual({ email: 'ada+bio@school.edu', code: '01234567' });
});

test('leaves another link unchanged', () => {
  expect(redirectSystemPath({ path: 'syllacat://item/1' })).toBe('syllacat://item/1');
});
