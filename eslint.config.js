import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['app', 'backend', 'console', 'domain'];

const reactRules = expo.filter(({ plugins = {} }) => plugins.react || plugins.expo);

/** A workspace may import `domain` and itself, and nothing else of ours. */
function boundary(workspace, morePatterns = []) {
  const others = WORKSPACES.filter((name) => name !== workspace && name !== 'domain');
  const otherWorkspaces = {
    regex: `^(@wealth/|(\\.\\./)+)(${others.join('|')})/(src|test|migrations)/|^@wealth/(${others.join('|')})`,
    message: `${workspace} may import only itself and domain.`,
  };
  return { 'no-restricted-imports': ['error', { patterns: [otherWorkspaces, ...morePatterns] }] };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    'app/dist-phones',
    '**/.expo',
    '.cache',
    '.data',
    'screenshots',
    'app/ios',
    'app/android',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['app/**', 'console/**'], extends: reactRules },
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.ts', '.tsx'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      'no-undef': 'off',
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['app/**'], rules: boundary('app') },
  { files: ['console/**'], rules: boundary('console') },
  {
    files: ['domain/src/**'],
    rules: {
      ...boundary('domain', [
        { regex: '^(node:|react)', message: 'domain is pure: no I/O and no React.' },
      ]),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain has no clock: take the time as an argument.',
        },
      ],
    },
  },
  { files: ['backend/**'], rules: boundary('backend') },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/sandbox/**', 'backend/src/startup/**'],
    rules: boundary('backend', [
      { regex: '/sandbox/', message: 'Only start-up imports the sandbox.' },
    ]),
  },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/services/ledger/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^(balances|journal)/]',
          message: 'Only the ledger service writes balances.',
        },
      ],
    },
  },
);
