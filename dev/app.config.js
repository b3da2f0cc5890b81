const { name, slug, version, scheme, platforms, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: require.resolve('../assets/icons/icon.png') },
};
