const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@domain$": "<rootDir>/domain/src/index.ts",
};

function defineNodeProject(displayName, directories, overrides) {
  const babelOptions = {
    configFile: false,
    presets: ["@babel/preset-typescript"],
    plugins: ["@babel/plugin-transform-modules-commonjs"],
  };
  return {
    displayName,
    roots: ["<rootDir>/test"],
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    moduleNameMapper,
    transform: { "\\.ts$": ["babel-jest", babelOptions] },
    ...overrides,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject("unit", ["domain", "app"]),
    defineNodeProject("server", ["rules", "functions", "api"], {
      globalSetup: "./test/emulator/jest-setup.ts",
      globalTeardown: "./test/emulator/jest-teardown.ts",
    }),
  ],
};
