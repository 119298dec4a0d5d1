const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each folder may import only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'formats',
  'planning',
  'utils',
  'constants',
  'types',
];
const PURE_LAYERS = ['formats', 'planning'];
const APP_FILES = ['index.ts', ...LAYERS.map((layer) => `${layer}/**`)];

const NO_TOOLING = {
  regex: '^@/(dev|test|bench|scripts)/',
  message: 'Stand-ins reach the app only through an entry point.',
};
const NO_RELATIVE = { regex: '^\\.', message: 'Import by the @/ alias.' };
const NO_PLATFORM = {
  regex: '^(react|expo|@expo|@react-|zustand)',
  message: 'This folder is pure: no React, React Native or Expo.',
};

function importRules(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_RELATIVE, ...patterns] }],
    },
  };
}

function layerRules(layer, depth) {
  const upward = {
    regex: `^@/(${LAYERS.slice(0, depth).join('|')})/`,
    message: `Imports point down this list: ${LAYERS.join(', ')}.`,
  };
  return importRules(
    [`${layer}/**`],
    upward,
    ...(PURE_LAYERS.includes(layer) ? [NO_PLATFORM] : []),
  );
}

const message = 'Hermes lacks this, so it passes in tests and crashes on a phone.';
const MISSING_INTL = [
  'DisplayNames',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
];

const KEEPS_ERROR =
  ":has(CallExpression[callee.name='logError'], ThrowStatement[argument.type='Identifier'], Property[key.name='cause'], CallExpression[callee.name='reject'])";
const NO_DROPPED_ERROR = [
  'CatchClause',
  "CallExpression[callee.property.name='catch'] > :function",
  "CallExpression[callee.property.name='then'] > :function:nth-child(2)",
].map((handler) => ({
  selector: `${handler}:not(${KEEPS_ERROR})`,
  message: 'Log the error with logError, or pass it on, itself or as a `cause`.',
}));

const NOT_TEXT =
  'JSXElement[openingElement.name.name!=/^(Text|Label)$/][openingElement.name.property.name!="Text"]';
const STRING = ':matches(Literal[value=type(string)], TemplateLiteral)';
const NO_RAW_TEXT = [
  'JSXText[value=/\\S|^ +$/]',
  `JSXExpressionContainer > ${STRING}`,
  `JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${STRING}`,
].map((text) => ({
  selector: `${NOT_TEXT} > ${text}`,
  message: 'A browser shows text outside Label or Text, but a phone does not.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  { rules: { curly: ['error', 'multi-line'], 'no-nested-ternary': 'error' } },
  importRules(['index.ts']),
  ...LAYERS.map(layerRules),
  {
    files: APP_FILES,
    ignores: ['**/*.json'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message },
        { name: 'Buffer', message },
        { name: '__DEV__', message: NO_TOOLING.message },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { property: 'formatRange', message },
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        ...NO_DROPPED_ERROR,
        ...NO_RAW_TEXT,
        { selector: "BinaryExpression > Literal[value='web']", message: NO_TOOLING.message },
        {
          selector:
            "CallExpression[callee.property.name=/^on(Begin|Start|Update|Change|End|Finalize)$/] > :function:not([body.body.0.directive='worklet'])",
          message:
            "Begin with 'worklet': the React Compiler moves callbacks away from where they are recognised as such.",
        },
      ],
    },
  },
]);
