const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const SHARED = ["assets", "constants", "content", "locales", "rules", "src", "utils"];

// Each folder, and the only folders of ours that it may import.
const MAY_IMPORT = {
  api: ["constants", "rules"],
  app: ["components", "context", "hooks", ...SHARED],
  components: ["context", ...SHARED],
  constants: ["rules"],
  content: ["rules"],
  context: ["services", ...SHARED],
  device: ["services", ...SHARED],
  hooks: ["context", "notifications", "services", "state", ...SHARED],
  locales: [],
  notifications: ["services", ...SHARED],
  plugins: ["constants"],
  rules: [],
  server: ["rules"],
  services: [],
  src: [],
  state: ["api", "notifications", "services", "storage", ...SHARED],
  storage: ["constants", "rules"],
  utils: SHARED,
};
const FOLDERS = [...Object.keys(MAY_IMPORT), "dev", "e2e", "scripts", "test"];
const TOOLING = ["dev/**", "e2e/**", "scripts/**", "**/test/**", "__tests__/**"];

const NON_REACT_FILES = [
  "{api,constants,content,e2e,locales,plugins,rules,scripts,server,storage}/**",
  "dev/server/**",
];
const reactRuleNames = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith("react"));

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
    target: folder,
  })),
  { from: "dev", target: ["index.js", "LeewardApp.js", "app.config.js"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "playwright-report/", "test-results/"]),
  expoConfig,
  {
    rules: {
      "func-style": ["error", "declaration"],
      // Metro bundles an import of a missing export without an error.
      "import/named": "error",
      // These rules parse every imported package, which is slow.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
    settings: { "import/ignore": ["node_modules"] },
  },
  // The React rules are half of ESLint's run time.
  {
    files: NON_REACT_FILES,
    rules: Object.fromEntries(reactRuleNames.map((name) => [name, "off"])),
  },
  {
    ignores: TOOLING,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] },
  },
  {
    ignores: ["storage/**", ...TOOLING],
    rules: { "no-restricted-imports": ["error", "@react-native-async-storage/async-storage"] },
  },
  {
    files: ["server/**", "plugins/**", "*.config.js", ...TOOLING],
    languageOptions: { globals: globals.node },
  },
  { files: ["__tests__/**", "test/**"], languageOptions: { globals: globals.jest } },
]);
