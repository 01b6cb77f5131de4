const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const PHONE_SOURCE = ["index.ts", "src/**/*.{ts,tsx}", "domain/**/*.ts"];
const SHIPPED_SOURCE = [...PHONE_SOURCE, "functions/**/*.ts"];

/** Each layer may import only the layers listed after it. */
const APP_LAYERS = [
  ["screens"],
  ["dashboard"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["session"],
  ["offline"],
  ["api"],
  ["services", "lib", "constants", "locales"],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const importZones = [
  { target: ["./index.ts", "./src", "./domain", "./functions"], from: ["./dev", "./test", "./bench"] },
  { target: "./domain", from: ["./src", "./functions"] },
  { target: "./functions", from: "./src" },
  { target: "./src", from: "./functions" },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1).flat() })),
];

const firebaseImports = { regex: "^@?firebase", message: "Only src/api imports Firebase." };
const reactImports = { regex: "^(react|expo)", message: "The domain imports no React and no Expo." };
const barrelImports = {
  regex: "^(@tabler/icons-react-native|date-fns|date-fns/locale)$",
  message: "Import the module's own path: Metro bundles a barrel whole.",
};

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

const HERMES_MESSAGE = "Hermes lacks this API or implements it slowly.";
const hermesRestrictions = [
  { property: "localeCompare" },
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "AbortSignal", property: "timeout" },
  ...["RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "supportedValuesOf"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".local", "test-results", "android", "ios"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling", "index"],
          alphabetize: { order: "asc" },
          "newlines-between": "never",
        },
      ],
      // The icon package maps its paths to declaration files that do not exist.
      "import/no-unresolved": ["error", { ignore: ["^@tabler/icons-react-native/"] }],
      // TypeScript checks these, without parsing every dependency a second time.

      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: SHIPPED_SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-nested-ternary": "error",
    },
  },
  { files: ["src/**"], rules: restrictImports(firebaseImports, barrelImports) },
  { files: ["src/api/**"], rules: restrictImports(barrelImports) },
  { files: ["domain/**"], rules: restrictImports(firebaseImports, reactImports, barrelImports) },
  { files: PHONE_SOURCE, rules: { "no-restricted-properties": ["error", ...hermesRestrictions] } },
);
