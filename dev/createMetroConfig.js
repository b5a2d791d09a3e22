const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const WATCHED_DIRECTORIES = ['app', 'assets', 'dev', 'node_modules', 'src'];

/** Lets a project root under dev/ import the app's source from the repository root. */
function createMetroConfig(projectRoot) {
  return {
    ...getDefaultConfig(projectRoot),
    watchFolders: WATCHED_DIRECTORIES.map((directory) => path.resolve(__dirname, '..', directory)),
  };
}

module.exports = { createMetroConfig };
