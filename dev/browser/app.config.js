const { version } = require('../../package.json');

module.exports = {
  name: 'Rawi preview',
  slug: 'rawi-preview',
  scheme: 'rawi',
  version,
  platforms: ['web'],
  extra: {},
};
