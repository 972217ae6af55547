process.env.TZ = 'Pacific/Kiritimati';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${import.meta.dirname}/..`,
  roots: ['<rootDir>/test/native'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native/libraries.tsx'],
  moduleNameMapper: {
    // The source, which is what Metro takes. In the compiled copy its worklets aren't recognised.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/mobile/src/$1',
  },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: [['babel-preset-expo']],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  // Published as ES modules or with Flow types.
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|standard-navigation|@shopify|d3-|internmap|supercluster|kdbush)',
  ],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
