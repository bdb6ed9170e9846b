const { name, slug, scheme, version, userInterfaceStyle, web, experiments } = require('../app.config');

// Asset paths are relative to the project root, so the demo reuses only the settings that have none.
module.exports = {
  name: `${name} demo`,
  slug: `${slug}-demo`,
  scheme,
  version,
  userInterfaceStyle,
  web: { ...web, favicon: undefined },
  platforms: ['ios', 'android', 'web'],
  plugins: [['expo-router', { sitemap: false }]],
  experiments,
};
