/** Validates the release's API address, which carries Bearer tokens and must therefore use TLS. */
export function readApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !value.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/$/, '');
}
