import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const mobilePaths = fileURLToPath(new URL('./mobile/jsconfig.json', import.meta.url));

// Folders and files, lowest first. Each may import only from the rows before its own.
const SERVER_LAYERS = [
	['clock', 'keys', 'log', 'settings'],
	['db', 'services', 'zone'],
	['http', 'practice'],
	['agenda', 'alerts', 'billing', 'conversations', 'pages', 'persons', 'wording'],
	['calendar', 'marketing', 'outbox'],
	['inbound', 'inbox', 'reminders'],
	['scheduling'],
	['patients'],
	['accounts', 'assistant'],
	['operator', 'realtime'],
	['app', 'core', 'jobs', 'routes', 'start', 'upkeep'],
];
const APP_LAYERS = [
	['constants'],
	['lib'],
	['stores'],
	['api'],
	['sync'],
	['hooks'],
	['components'],
	['app'],
];

const oneWay = ({ root, alias, layers }) =>
	layers.flatMap((layer, level) =>
		layer.map((name) => {
			const notBelow = layers
				.slice(level)
				.flat()
				.filter((other) => other !== name);
			const patterns = [
				{ regex: '^#(sandbox|testing)/', message: 'Production never loads this.' },
				{
					regex: `^${alias}/(${notBelow.join('|')})(/|$)`,
					message: `Imports run one way, and this is not below ${name}.`,
				},
			];
			return {
				files: [`${root}/${name}.js`, `${root}/${name}/**/*.{js,jsx}`],
				ignores: ['**/__tests__/**'],
				rules: { 'no-restricted-imports': ['error', { patterns }] },
			};
		}),
	);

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
	...oneWay({ root: 'server', alias: '#server', layers: SERVER_LAYERS }),
	...oneWay({ root: 'mobile', alias: '@', layers: APP_LAYERS }),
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
