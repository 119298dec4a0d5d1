const { expo } = require('../app.json');

const fromRoot = (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

module.exports = {
  ...JSON.parse(JSON.stringify(expo), fromRoot),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
