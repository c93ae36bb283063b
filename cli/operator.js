import { Argument } from 'commander';
import { z } from 'zod';
import { PRODUCTS } from '#schemas/billing';
import { SetupError } from '#server/settings';
import { checkedBy, DATA_OPTION, EMAIL_ARGUMENT } from './arguments.js';
import { withCore } from './open.js';

const periodCount = checkedBy(z.coerce.number().int().min(1).max(60), 'Use a number from 1 to 60.');

async function onAccount(options, work) {
	const accounts = await import('#server/operator/accounts');
	await withCore(options, async (core) => console.log(await work(accounts, core)));
}

async function doctor(options) {
	const { examine } = await import('#server/operator/doctor');
	for (const { name, found, remedy } of await withCore(options, examine)) {
		console.log(remedy ? `FAIL  ${name}: ${found}\n      ${remedy}` : `ok    ${name}: ${found}`);
		if (remedy) process.exitCode = 1;
	}
}

const submitTemplates = (options) =>
	withCore(options, async ({ whatsapp }) => {
		const templates = await whatsapp.submitTemplates().catch((error) => {
			throw new SetupError(
				`Could not submit the templates: ${error.message}. Run \`citas doctor\` for the remedy.`,
			);
		});
		for (const { name, status, submitted } of templates) {
			console.log(`${name}: ${status} (${submitted ? 'submitted now' : 'already submitted'})`);
		}
	});

export function addOperatorCommands(program) {
	const command = (name, description, parent = program) =>
		parent
			.command(name)
			.description(description)
			.option(...DATA_OPTION);

	command('doctor', 'check the database, WhatsApp, Google and the queue').action(doctor);

	const templates = program.command('templates').description("WhatsApp's message templates");
	command('submit', 'send Meta those that it lacks, for approval', templates).action(
		submitTemplates,
	);

	const productIds = PRODUCTS.map(({ id }) => id);
	command('grant', 'add paid Pro time after the present period')
		.argument(...EMAIL_ARGUMENT)
		.addArgument(new Argument('<product>', 'what was paid for').choices(productIds))
		.option('--periods <count>', 'how many months or years', periodCount, 1)
		.action((email, productId, { periods, ...options }) =>
			onAccount(options, ({ grantPro }, core) => grantPro(core, email, { productId, periods })),
		);

	command('reset-link', 'print a link that sets a new password, once, within 24 hours')
		.argument(...EMAIL_ARGUMENT)
		.action((email, options) =>
			onAccount(options, ({ resetLink }, core) => resetLink(core, email)),
		);

	command('delete-account', 'delete an account and its patients, when its owner asks by email')
		.argument(...EMAIL_ARGUMENT)
		.option('--yes', 'go ahead; without it, only say what would go')
		.action((email, { yes: confirmed, ...options }) =>
			onAccount(options, ({ removeAccount }, core) => removeAccount(core, email, { confirmed })),
		);
}
