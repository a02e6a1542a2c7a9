const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config of the Expo project in `projectRoot`, which shares this directory's node_modules. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Metro's default is a single worker on two cores.
  config.maxWorkers = Math.min(availableParallelism(), 8);
  // These settings are inlined into cached modules, so a build must not reuse those of other settings.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );
  // Inline requires evaluate a module on first use, which keeps forms and players out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // obscenity's ES module entry relies on Node's default import of CommonJS, which is undefined under Metro.
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    moduleName === 'obscenity'
      ? { type: 'sourceFile', filePath: require.resolve('obscenity') }
      : context.resolveRequest(context, moduleName, platform);

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
