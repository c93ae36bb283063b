import { z } from 'zod';
import { DAY, MINUTE } from '#server/clock';
import { Refusal } from '#server/http/refusal';
import { instantSchema } from './fields.js';

// The clock never goes back, so a mistyped year would spoil the sandbox for good.
const LONGEST_JUMP = 3653 * DAY;

const body = z.object({ now: instantSchema.optional() });

const refuse = (message) => new Refusal(400, 'invalid_input', message, 'now');

export function clockRoutes(app, { clock, settle }) {
	app.post('/sandbox/clock', { schema: { body } }, async (request) => {
		const target = request.body.now ? Date.parse(request.body.now) : clock.now();
		const jump = target - clock.now();
		if (jump < -MINUTE) throw refuse('Esa hora ya pasó: el reloj solo avanza.');
		if (jump > LONGEST_JUMP) throw refuse('El reloj avanza como máximo 10 años a la vez.');
		clock.moveTo(target);
		await settle();
		return { now: new Date(clock.now()).toISOString() };
	});
}
