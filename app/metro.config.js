const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // Its resolvers `require` it while the app imports it, which would bundle both of its builds.
  const importer = name === 'react-hook-form' ? { ...context, isESMImport: true } : context;
  return context.resolveRequest(importer, name, platform);
};

module.exports = config;
