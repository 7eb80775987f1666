const { expo } = require('../app.json');

// Paths in the app config are relative to the project root, which is one directory deeper here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
