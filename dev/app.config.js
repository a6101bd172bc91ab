const buildMobileConfig = require('@guidao/mobile/app.config');

module.exports = (context) => {
  const config = buildMobileConfig(context);
  return {
    ...config,
    name: 'Guidão Dev',
    scheme: 'guidao-dev',
    platforms: ['ios', 'android', 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    web: { output: 'single', lang: 'pt-BR' },
  };
};
