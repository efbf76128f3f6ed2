const folders = [
  'pitch',
  'practice',
  'synth',
  'store',
  'device',
  'screens',
  'charts',
  'controls',
  'theme',
  'format',
  'locales',
  'web',
  'cli',
  'bench',
];

/** Keeps a folder free of React, and of every other folder but the allowed ones. */
const pure = (folder, allowed) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          'react',
          'react-*',
          '@react-*',
          ...folders
            .filter(other => other !== folder && !allowed.includes(other))
            .map(other => `../**/${other}`),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {sourceType: 'module', ecmaVersion: 'latest'},
    },
    {files: ['web/**', '*.web.*', 'e2e/**', 'bench/**'], env: {browser: true, node: true}},
    {
      files: ['screens/**', 'charts/**', 'controls/**'],
      rules: {'react-native/no-color-literals': 'error'},
    },
    // Ring buffers and integer arithmetic are the nature of signal code.
    {files: ['pitch/**', 'synth/**'], rules: {'no-bitwise': 'off'}},
    pure('pitch', []),
    pure('practice', ['pitch']),
    pure('synth', ['pitch', 'practice']),
  ],
};
