const shared = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/lib/$1" }, modulePathIgnorePatterns: ["<rootDir>/.build/"] };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/*.test.ts"],
      transform: { "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
    },
  ],
};
