const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from its own tier and those after it.
const tiers = [['app'], ['features'], ['state', 'providers'], ['shared'], ['league']];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const oneWay = tiers.slice(1).map((tier, index) => ({
  target: inSrc(tier),
  from: inSrc(tiers.slice(0, index + 1).flat()),
  message: 'Imports run app → features → state and providers → shared → league.',
}));

const featuresApart = readdirSync(join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other; move what they share to shared/.',
}));

const nothingUnshipped = {
  target: ['./src', './modules', './plugins', './index.ts', './app.config.ts'],
  from: ['./dev', './test', './e2e', './scripts'],
  message: 'Nothing that ships imports dev or test code.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'shots', '**/.cache', '**/.expo']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...oneWay, ...featuresApart, nothingUnshipped] },
      ],
      // The type checker covers these, and they parse all of node_modules to find out.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^react-native-css/]',
          message: 'Its components are never freed on phones. Use withClasses.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['View', 'Text', 'Pressable'],
          message: 'These ignore className. Use View, Text and Tap from shared/components/ui.',
        },
      ],
    },
  },
  {
    files: ['src/shared/components/ui/{View,Text,Tap,Icon}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/league/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*'] }] },
  },
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
