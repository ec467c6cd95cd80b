const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser.
config.resolver.assetExts.push('wasm');

if (process.env.TILLNOTE_ENTRY === 'dev') {
  const entry = path.join(__dirname, 'index.ts');
  config.resolver.resolveRequest = (context, name, platform) => {
    const isEdition = context.originModulePath === entry && name === './src/config/edition';
    return context.resolveRequest(context, isEdition ? '../dev/app/edition' : name, platform);
  };
}

module.exports = config;
