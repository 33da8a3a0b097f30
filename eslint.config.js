const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const TOOLING_FILES = ['dev/**', 'scripts/**'];

/** Each directory may import from those after it, and never from those before it. */
const LAYERS = ['app', 'components', 'hooks', 'controllers', 'stores', 'data', 'dsp', 'domain'];

const DEV_IMPORTS = {
  group: ['@/dev/*', '@/scripts/*', '**/testing/*'],
  message: 'Only dev/, scripts and tests import development code.',
};
const IMPLEMENTATION_IMPORTS = {
  group: ['@/services/phone/*', '@/modules/*'],
  message: 'Import the service interface. Only an entry point chooses an implementation.',
};
const PARENT_IMPORTS = {
  group: ['../*'],
  message: 'Import from other directories with the @/ alias.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react)',
  message: 'This directory is independent of React and Expo.',
};

const LARGE_IMPORTS = {
  regex: '^(zod|date-fns)$',
  message: 'Metro bundles all of this entry point. Import zod/v3, or date-fns/<function>.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [PARENT_IMPORTS, LARGE_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer, index) {
  const upperLayers = {
    regex: `^@/(${['AppRoot', ...LAYERS.slice(0, index)].join('|')})(/|$)`,
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  };
  const isFrameworkIndependent = index >= LAYERS.indexOf('controllers');
  return restrictImports(
    [`${layer}/**`],
    [
      DEV_IMPORTS,
      IMPLEMENTATION_IMPORTS,
      upperLayers,
      ...(isFrameworkIndependent ? [FRAMEWORK_IMPORTS] : []),
    ],
  );
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { typed: typescriptEslint.plugin },
    rules: {
      'typed/explicit-function-return-type': ['error', { allowExpressions: true }],
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/no-non-null-assertion': 'error',
    },
  },
  { rules: { 'no-empty': 'error', eqeqeq: 'error' } },
  restrictImports(['index.tsx', 'services/**', 'widgets/**'], [DEV_IMPORTS]),
  restrictImports(['AppRoot.tsx', 'theme/**', 'i18n/**'], [DEV_IMPORTS, IMPLEMENTATION_IMPORTS]),
  ...LAYERS.map(restrictLayerImports),
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx', 'widgets/**/*.tsx'],
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*Hint', 'title', 'subtitle', 'message', 'placeholder'],
          },
        },
      ],
    },
  },
]);
