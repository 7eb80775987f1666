const SIGN_IN_LINK_PREFIX = /^syllacat:\/\/verify\/?(?=\?)/;

/**
 * Expo Router decodes the query of a `syllacat://` link twice, which turns the "+" of an e-mail
 * address into a space. The query of a plain path is decoded correctly.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(SIGN_IN_LINK_PREFIX, '/verify');
}
