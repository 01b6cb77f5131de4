const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const projectDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = ["src", "domain", "test/emulator", "node_modules"].map((directory) =>
  path.join(projectDirectory, directory),
);

module.exports = withNativeWind(config, {
  input: path.join(projectDirectory, "global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
