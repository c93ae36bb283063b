import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const mobilePaths = fileURLToPath(new URL('./mobile/jsconfig.json', import.meta.url));

export default defineConfig([
	globalIgnores(['mobile/dist*/', 'mobile/.expo/', '.sandbox/']),
	{
		files: ['**/*.{js,mjs}'],
		ignores: ['mobile/**'],
		extends: [js.configs.recommended],
		languageOptions: { globals: globals.node },
		rules: {
			eqeqeq: 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'prefer-const': 'error',
			'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
		},
	},
	{
		files: ['**/vocabulary/**'],
		rules: { 'max-lines': 'off' },
	},
	{
		files: ['sandbox/page/**', 'e2e/**', 'bench/**'],
		languageOptions: { globals: globals.browser },
	},
	{
		files: ['server/**'],
		ignores: ['**/__tests__/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [{ regex: '^#(sandbox|testing)/', message: 'Production never loads this.' }] },
			],
		},
	},
	{
		files: ['mobile/**/*.{js,jsx}'],
		extends: [expo],
		settings: { 'import/resolver': { typescript: { project: mobilePaths } } },
	},
	{
		files: ['mobile/**/__tests__/**', 'mobile/testing/**', 'mobile/*.config.js'],
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
	},
]);
