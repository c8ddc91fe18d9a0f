const {dependencies} = require('./package.json');

/** Each layer may import the layers after it, and no layer before it. */
const LAYERS = [
  'native',
  'views',
  'components',
  'helpers',
  'store',
  'i18n',
  'sync',
  'persistence',
  'services',
  'domain',
];

/** React Native libraries that also run in Jest and in the preview. */
const PORTABLE_LIBRARIES = [
  '@ant-design/icons-react-native',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-uuid',
  'react-native-worklets',
];

const PHONE_ONLY_LIBRARIES = Object.keys(dependencies).filter(
  name => name.includes('react-native') && !PORTABLE_LIBRARIES.includes(name),
);

const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'process',
  'structuredClone',
  'window',
];

function getRestrictedImports(layer) {
  const directories = [
    ...LAYERS.slice(0, LAYERS.indexOf(layer)),
    'bench',
    'dev',
    'test',
    'server',
  ];
  const patterns = [
    {
      group: directories.map(directory => `**/../${directory}/**`),
      message: `${layer}/ must not import a layer above it, dev/, test/ or server/.`,
    },
  ];
  if (layer !== 'native') {
    patterns.push({
      group: PHONE_ONLY_LIBRARIES,
      message: 'Only native/ imports a phone-only library.',
    });
  }
  if (layer === 'domain') {
    patterns.push({
      group: ['react', 'react-*'],
      message: 'domain/ imports nothing from React or React Native.',
    });
  }
  const paths = [
    {
      name: 'date-fns',
      message:
        'Import date-fns/<function>: Metro does not remove unused exports.',
    },
  ];
  return {paths, patterns};
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/server/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/android/',
    '/playwright-report/',
    '/sync/apiSchema.d.ts',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**', '*.test.*'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    ...LAYERS.map(layer => ({
      files: [`${layer}/**`],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': ['error', getRestrictedImports(layer)],
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      },
    })),
    {
      files: ['index.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['./dev/**', './test/**']},
        ],
      },
    },
  ],
};
