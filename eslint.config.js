const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-plugin-prettier/recommended");
const globals = require("globals");
const messages = require("./eslint.messages");

// Top to bottom. A folder may import only from the rows below its own.
const LAYERS = [
  ["app"],
  ["lib/screens"],
  ["lib/components"],
  ["lib/hooks"],
  ["lib/backup", "lib/book", "lib/import", "lib/catalogue", "lib/reminders", "lib/widget"],
  ["lib/journal"],
  ["lib/stores", "lib/query"],
  ["lib/db"],
  ["lib/device", "lib/drawings"],
  ["lib/models"],
  ["lib/locales"],
  ["lib/config", "lib/utils"],
];

const zones = LAYERS.flatMap((row, depth) =>
  row.flatMap((target) =>
    LAYERS.slice(0, depth + 1)
      .flat()
      .filter((from) => from !== target)
      .map((from) => ({ target, from }))
  )
);

module.exports = defineConfig([
  globalIgnores([".build", ".expo", "dist", "ios", "android", "test-results", "expo-env.d.ts"]),
  messages,
  expo,
  prettier,
  { settings: { "import/resolver": { typescript: true } }, rules: { "import/no-restricted-paths": ["error", { zones }] } },
  {
    files: ["lib/models/**", "lib/journal/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "@tanstack/*"] }] },
  },
  { files: ["*.js", "scripts/**", "e2e/**"], languageOptions: { globals: globals.node } },
  { files: ["__tests__/**", "__mocks__/**"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
