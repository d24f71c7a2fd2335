const forPlatform = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, babel] = preset.transform[scripts];
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    transform: {
      ...preset.transform,
      [scripts]: [
        transformer,
        {
          ...babel,
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify|@gorhom|axios|'),
    ),
  };
};

module.exports = { projects: ['ios', 'android'].map(forPlatform), testTimeout: 180_000 };
