const path = require('node:path');

const { getConfig } = require('expo/config');

const root = path.dirname(require.resolve('../package.json'));

// A development build is made from the release config, and then reads this one from the dev server.
const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } = getConfig(root, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: path.join(root, 'assets/images/favicon.png') },
};
