import { InvalidArgumentError } from 'commander';
import { emailSchema } from '#schemas/account';

/** Lets a zod schema check a command's argument. `advice` replaces the schema's own message. */
export const checkedBy = (schema, advice) => (typed) => {
	const { data, error } = schema.safeParse(typed.trim());
	if (error) throw new InvalidArgumentError(advice ?? error.issues[0].message);
	return data;
};

export const DATA_OPTION = ['--data <dir>', "use this sandbox's data instead of DATABASE_URL"];

export const EMAIL_ARGUMENT = [
	'<email>',
	"the account's address",
	checkedBy(emailSchema, 'It is not an email address.'),
];
