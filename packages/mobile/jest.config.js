/** Dependencies that are published only as ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  "lucide-react-native",
  "p-timeout",
  "@shopify/flash-list",
  "supercluster",
  "kdbush",
  "@formatjs",
  "firebase",
  "@firebase",
];

const ENTRY_POINT_TEST = "<rootDir>/index.test.tsx";

function createProject(platform, testMatch) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform["\\.[jt]sx?$"];
  // The full suite runs on the React Compiler's output, as the app does.
  const babelTransform = [
    transformer,
    { caller: { ...caller, supportsReactCompiler: platform === "ios" } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    // The recorded calls of mocks would otherwise retain the React tree of every finished test.
    clearMocks: true,
    resolver: "react-native-worklets/jest/resolver",
    // Metro follows this directory's "react-native" field. The CommonJS build yields no worklets.
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFilesAfterEnv: ["<rootDir>/../../test/app/setupJest.ts"],
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // With a cold cache, every worker transforms the same 2,300 modules.
  maxWorkers: 1,
  projects: [
    createProject("ios", ["<rootDir>/**/*.test.tsx"]),
    createProject("android", [ENTRY_POINT_TEST]),
  ],
};
