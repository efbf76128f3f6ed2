/** Imports run one way: a folder may use those that it lists, and each of them stands above it. */
const MAY_IMPORT = {
  pitch: [],
  practice: ['pitch'],
  synth: ['pitch', 'practice'],
  locales: ['practice'],
  format: ['pitch', 'practice', 'locales'],
  device: ['pitch'],
  store: ['pitch', 'practice', 'device'],
  theme: [],
  controls: ['theme'],
  charts: ['pitch', 'practice', 'format', 'theme', 'controls'],
  screens: [
    'pitch',
    'practice',
    'locales',
    'format',
    'device',
    'store',
    'theme',
    'controls',
    'charts',
  ],
  web: ['locales', 'device', 'store', 'screens'],
  cli: ['pitch', 'practice', 'format', 'device', 'store'],
};
const TOOLS = ['bench', 'dev', 'e2e', 'scripts', '__tests__'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];
const FREE_OF_REACT = ['pitch', 'practice', 'synth', 'cli'];

/** Unlike `no-restricted-imports`, a selector also sees `import()` and `require`. */
const forbid = (pathPattern, message) => ({
  selector:
    ':matches(ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration, ' +
    `CallExpression[callee.name="require"]) > Literal[value=/${pathPattern.replaceAll('/', '\\x2f')}/]`,
  message,
});

const importRules = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const others = [...Object.keys(MAY_IMPORT), ...TOOLS].filter(
    other => other !== folder && !allowed.includes(other),
  );
  const bans = [
    forbid(
      `^([.][.]/)+(${others.join('|')})(/|$)`,
      `${folder}/ may import ${allowed.join(', ') || 'no other folder'}.`,
    ),
    ...(FREE_OF_REACT.includes(folder)
      ? [forbid('^@?react', `${folder}/ runs without React.`)]
      : []),
  ];
  return {files: [`${folder}/**`], rules: {'no-restricted-syntax': ['error', ...bans]}};
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  plugins: ['import'],
  settings: {
    'import/extensions': SOURCE_EXTENSIONS,
    'import/resolver': {node: {extensions: SOURCE_EXTENSIONS}},
    'import/ignore': ['node_modules'],
  },
  rules: {'import/no-cycle': ['error', {ignoreExternal: true}]},
  overrides: [
    // TypeScript checks this itself, and allows overloads.
    {files: ['*.ts'], rules: {'no-dupe-class-members': 'off'}},
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.mjs', 'scripts/*.js'],
      env: {node: true, es2022: true},
      parserOptions: {sourceType: 'module', ecmaVersion: 'latest'},
    },
    {
      files: ['web/**', 'dev/**', 'device/browser/**', '*.web.*', 'e2e/**', 'bench/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['screens/**', 'charts/**', 'controls/**'],
      rules: {'react-native/no-color-literals': 'error'},
    },
    // Ring buffers and integer arithmetic are the nature of signal code.
    {files: ['pitch/**', 'synth/**'], rules: {'no-bitwise': 'off'}},
    ...importRules,
  ],
};
