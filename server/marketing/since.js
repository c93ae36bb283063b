import { z } from 'zod';

const FORMAT = 'Write the date as 2027-01-31, or with a time and its offset.';

// A bare date starts at midnight UTC, earlier than anywhere in Mexico, so no withdrawal is missed.
export const sinceSchema = z
	.union([z.iso.date(FORMAT), z.iso.datetime({ offset: true })], FORMAT)
	.transform((text) => new Date(text));
