/** Expo passes in app.json. This config serves the production entry point; dev/ has its own. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Requests carry the Bearer token, so a release must not be built without TLS.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build, but is ${apiUrl}`,
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
};
