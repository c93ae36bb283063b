import { z } from 'zod';
import { AVAILABILITY_LIMITS, availabilitySchema } from '#schemas/availability';
import { DAY, MINUTE } from '#server/clock';
import * as answers from '#server/http/answers';
import { loadPractice } from '#server/practice';
import { toInstant, toZonedIso } from '#server/zone';
import { findFreeSlots } from './busy-time.js';
import { chooseOffer } from './offer.js';
import { conflict, findAppointment } from './professional-changes.js';

const slotsQuery = z.object({
	date: z.iso.date('Escribe la fecha como AAAA-MM-DD.').regex(/^2[01]/, 'El año no es válido.'),
	appointmentId: z.uuid().optional(),
});

const SCHEMAS = {
	read: {
		summary: 'The weekly hours and the booking rules',
		response: { 200: answers.availability },
	},
	save: {
		summary: 'Save the weekly hours and the booking rules',
		body: availabilitySchema,
		response: { 200: answers.availability },
	},
	preview: {
		summary: 'The slots that a patient would be offered with these hours, saving nothing',
		body: availabilitySchema,
		response: { 200: answers.listOf(answers.slot) },
	},
	slots: {
		summary: "A day's free slots, for a booking or for moving `appointmentId`",
		querystring: slotsQuery,
		response: { 200: answers.listOf(answers.slot) },
	},
};

const availabilityOf = (practice) => ({
	windows: practice.windows ?? [],
	...Object.fromEntries(
		Object.entries(AVAILABILITY_LIMITS).map(([name, { initial }]) => [
			name,
			practice[name] ?? initial,
		]),
	),
});

const presentSlots = ({ timezone, slotMinutes }, slots) => ({
	items: slots.map((start) => ({
		start: toZonedIso(timezone, start),
		end: toZonedIso(timezone, start + slotMinutes * MINUTE),
	})),
	next: null,
});

export async function availabilityRoutes(app, { core }) {
	const { db } = core;

	app.get('/availability', { schema: SCHEMAS.read }, async ({ professionalId }) =>
		availabilityOf(await loadPractice(db, professionalId)),
	);

	app.put('/availability', { schema: SCHEMAS.save }, async ({ professionalId, body }) => {
		const values = { ...body, windows: JSON.stringify(body.windows) };
		const saved = await db
			.insertInto('availability')
			.values({ professionalId, ...values })
			.onConflict((existing) => existing.column('professionalId').doUpdateSet(values))
			.returningAll()
			.executeTakeFirst();
		return availabilityOf(saved);
	});

	app.post(
		'/availability/preview',
		{ schema: SCHEMAS.preview },
		async ({ professionalId, body }) => {
			const saved = await loadPractice(db, professionalId);
			const practice = { ...saved, ...availabilityOf(saved), ...body };
			const free = await findFreeSlots(core, practice);
			return presentSlots(practice, chooseOffer(free, { timezone: practice.timezone }).slots);
		},
	);

	app.get('/slots', { schema: SCHEMAS.slots }, async ({ professionalId, query }) => {
		const practice = await loadPractice(db, professionalId);
		const moving =
			query.appointmentId && (await findAppointment(db, practice, query.appointmentId));
		if (!practice.windows) throw conflict('onboarding');
		const midnight = Date.parse(query.date);
		const within = {
			from: toInstant(practice.timezone, midnight),
			to: toInstant(practice.timezone, midnight + DAY) - 1,
		};
		const free = await findFreeSlots(core, practice, { moving, within });
		const others = free.filter((start) => start !== moving?.startAt.getTime());
		return presentSlots(practice, others);
	});
}
