import { readApiUrl } from './apiUrl';

test.each([undefined, '', 'http://api.example.com'])('rejects the address %j', (value) => {
  expect(() => readApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

test('removes a trailing slash', () => {
  expect(readApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
