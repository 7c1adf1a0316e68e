const { version } = require('../../package.json');

module.exports = {
  name: 'Tarnway preview',
  slug: 'tarnway-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
