/** Packages that ship only ES modules or untranspiled React Native source. */
const UNTRANSPILED = [
  '\\.pnpm',
  '@?react-native',
  '@?expo',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'i18n-js',
  'make-plural',
];

function project(platform) {
  // Watch plugins are an option of the run, which a project may not carry.
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = [
    'babel-jest',
    {
      presets: [require.resolve('expo/internal/babel-preset')],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
