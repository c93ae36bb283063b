const preset = require('jest-expo/jest-preset');

const [dependencies, ...otherIgnored] = preset.transformIgnorePatterns;

module.exports = {
	preset: 'jest-expo',
	watchman: false,
	testMatch: ['**/__tests__/*.test.{js,jsx}'],
	// A cold run compiles the whole app inside its first test.
	testTimeout: 180_000,
	setupFilesAfterEnv: ['./testing/setup.js'],
	moduleNameMapper: {
		'\\.css$': '<rootDir>/testing/emptyStyles.js',
		'^#schemas/(.*)$': '<rootDir>/../schemas/$1',
		'^@/(.*)$': '<rootDir>/$1',
	},
	transformIgnorePatterns: [dependencies.replace('(?!(', '(?!(@rn-primitives|'), ...otherIgnored],
};
