const { version } = require('../../package.json');

module.exports = {
  name: 'Tarnway with fakes',
  slug: 'tarnway',
  scheme: 'tarnway',
  version,
  platforms: ['ios', 'android'],
  extra: { serverUrl: process.env.SERVER_URL },
};
