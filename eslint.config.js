const queryPlugin = require("@tanstack/eslint-plugin-query");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "mobile/src/testing/**"];

function forbidImports(layer, forbiddenLayers) {
  return {
    target: `./mobile/src/${layer}`,
    from: forbiddenLayers.map((name) => `./mobile/src/${name}`),
    message: "Imports run one way: screens, components, hooks, lib, platform.",
  };
}

module.exports = defineConfig([
  globalIgnores(["**/.venv", "**/.expo", "**/dist", "**/generated", ".cache", "test-results"]),
  expoConfig,
  queryPlugin.configs["flat/recommended"],
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "react/jsx-no-leaked-render": ["error", { validStrategies: ["ternary", "coerce"] }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc reports these, and ESLint would parse every dependency to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ["e2e/**/*.ts", "benchmarks/**/*.ts"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./mobile", from: ["./dev", "./e2e", "./mobile/src/testing"] },
            forbidImports("components", ["screens", "platform/native"]),
            forbidImports("hooks", ["screens", "components", "platform/native"]),
            forbidImports("lib", ["screens", "components", "hooks", "platform/native"]),
            forbidImports("platform", ["screens", "hooks"]),
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "mobile/src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours are declared in theme/.",
        },
      ],
    },
  },
]);
