const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Dependencies that are published only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  "lucide-react-native",
  "p-timeout",
  "@shopify/flash-list",
  "supercluster",
  "kdbush",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/**/*.test.tsx"],
  testTimeout: 60_000,
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/../../test/app/setupJest.ts"],
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
};
