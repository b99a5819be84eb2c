const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectDirectory = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(projectDirectory);

config.watchFolders = [path.dirname(projectDirectory)];

module.exports = config;
