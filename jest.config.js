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

/** Prefixes of the packages that publish JSX, Flow or ES modules for React Native. */
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@?firebase",
  "@react-navigation",
  "@rn-primitives",
  "@sentry/react-native",
  "@shopify/flash-list",
  "@tabler",
  "gifted-charts-core",
];

function defineNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.{ts,tsx}", `**/*.test.${platform}.{ts,tsx}`],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "\\.css$": "<rootDir>/test/native/support/empty-module.ts" },
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["./test/native/support/jest-setup.ts"],
    clearMocks: true,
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
    defineNativeProject("ios"),
    defineNativeProject("android"),
    defineNodeProject("release", ["release"]),
  ],
};
