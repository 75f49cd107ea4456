const ES_MODULES = "@formatjs|@zip.js|supercluster|kdbush|uuid|pdfkit|fontkit|linebreak|png-js|unicode-|brotli|dfa|@noble";

const plugins = ["dynamic-import-node"];

const translations = { "\\.po$": "<rootDir>/__tests__/support/poTransformer.js" };

const shared = {
  moduleNameMapper: {
    // Its entry points are declared for `import` only.
    "^@zip.js/zip.js/(.*)$": "<rootDir>/node_modules/@zip.js/zip.js/$1",
    "^@/device/files/bookFonts$": "<rootDir>/scripts/nodeFonts.ts",
    "^@/(.*)$": "<rootDir>/lib/$1",
    "\\.css$": "<rootDir>/__mocks__/empty.js",
  },
  modulePathIgnorePatterns: ["<rootDir>/.build/"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/__tests__/phone/*.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/phoneSetup.ts"],
  // As Metro compiles it for a phone, with the React Compiler.
  transform: {
    ...translations,
    "\\.m?[jt]sx?$": ["babel-jest", { plugins, caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list|nativewind|${ES_MODULES}))`],
});

module.exports = {
  // The first test of a phone preset compiles React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      // Libraries get the builds that phones get.
      testEnvironmentOptions: { customExportConditions: ["react-native"] },
      testMatch: ["<rootDir>/__tests__/*.test.ts"],
      transform: {
        ...translations,
        "\\.m?[jt]s$": [
          "babel-jest",
          { plugins: [...plugins, "@lingui/babel-plugin-lingui-macro"], configFile: false, presets: ["babel-preset-expo"] },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
    },
    phone("ios"),
    phone("android"),
  ],
};
