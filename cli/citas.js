#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { SetupError } from '#server/settings';
import { addMarketingCommands } from './marketing.js';
import { addOperatorCommands } from './operator.js';
import { addSandboxCommand } from './sandbox.js';
import { addServeCommand } from './serve.js';
import { addUnderstandCommand } from './understand.js';

const { description, version } = createRequire(import.meta.url)('../package.json');

program.name('citas').description(description).version(version);
addSandboxCommand(program);
addServeCommand(program);
addUnderstandCommand(program);
addMarketingCommands(program);
addOperatorCommands(program);

await program.parseAsync().catch((error) => {
	console.error(error instanceof SetupError ? error.message : error);
	process.exit(1);
});
