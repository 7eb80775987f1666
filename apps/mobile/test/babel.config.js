module.exports = {
  extends: '../babel.config.js',
  overrides: [
    {
      // Test files and their helpers register hooks and mocks, which must happen at import.
      exclude: [__dirname, /\.test\.tsx?$/],
      // Like Metro's inline requires, evaluates a module on first use. A test loads only what it runs.
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
