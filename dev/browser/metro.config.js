const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

config.watchFolders = [path.resolve(module.path, '../..')];
config.resolver.assetExts.push('wasm');
// SQLite names the scripts beside its binary as if they were packages.
config.resolver.nodeModulesPaths.push(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);

module.exports = config;
