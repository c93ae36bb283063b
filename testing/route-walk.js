// For tests that must reach every route, including those that nobody has written yet.
import assert from 'node:assert/strict';

/** The routes that `citas serve` has, each named like "GET /patients/:id". */
export const productRoutes = (app) =>
	app.routeTable
		.flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
		.filter(
			({ method, url }) => !['HEAD', 'OPTIONS'].includes(method) && !/^\/(sandbox|$)/.test(url),
		)
		.map((route) => ({ ...route, name: `${route.method} ${route.url}` }));

/** A practice with one record of each kind, and their ids by the names that routes use. */
export async function busyPractice(world, patientName) {
	const practice = await world.practice();
	const patient = world.patient();
	await patient.join(practice, patientName);
	const appointment = await patient.book(practice);
	await patient.say('quiero hablar con el profesional');
	const [conversation] = await practice.conversations();
	const { items } = await practice.api.get(`/conversations/${conversation.id}/messages`);
	const ids = {
		appointmentId: appointment.id,
		patientId: appointment.patientId,
		conversationId: conversation.id,
		messageId: items.at(-1).id,
	};
	return { ...practice, patient, ids };
}

/** Fills a route's parameters: the `:id` of /patients/:id is `ids.patientId`. */
export const pathWith = ({ url }, ids) =>
	url.replace(/(\w+)\/:(\w+)/g, (_, collection, parameter) => {
		const name = parameter === 'id' ? collection.replace(/s$/, 'Id') : parameter;
		assert.ok(name in ids, `${url} needs a value for ${name}`);
		return `${collection}/${ids[name]}`;
	});

/** A valid value for each field that a route requires or that names a record. */
export const validFields = (world, ids) => ({
	...ids,
	start: new Date(world.next(2, '09:00')).toISOString(),
	from: new Date(world.next(1, '00:00')).toISOString(),
	to: new Date(world.next(1, '23:00')).toISOString(),
	date: new Date(world.next(2, '09:00')).toISOString().slice(0, 10),
	status: 'completed',
	text: 'Hola',
	name: 'Otro Nombre',
	productId: 'yearly',
	offsetsHours: [3],
	windows: [{ weekday: 2, start: '09:00', end: '13:00' }],
	slotMinutes: 50,
	bufferMinutes: 10,
});

export const fieldsOf = (schema) => Object.keys((schema?.unwrap?.() ?? schema)?.shape ?? {});

export const pick = (values, schema) =>
	Object.fromEntries(Object.entries(values).filter(([name]) => fieldsOf(schema).includes(name)));
