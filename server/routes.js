import { sql } from 'kysely';
import { accountRoutes } from '#server/accounts/routes';
import { alertRoutes } from '#server/alerts/routes';
import { billingRoutes } from '#server/billing/routes';
import { calendarRoutes } from '#server/calendar/routes';
import { Refusal } from '#server/http/refusal';
import { webhookRoutes } from '#server/inbound/webhook-routes';
import { inboxRoutes } from '#server/inbox/routes';
import { marketingRoutes } from '#server/marketing/routes';
import { pageRoutes } from '#server/pages/routes';
import { patientRoutes } from '#server/patients/routes';
import { reminderRoutes } from '#server/reminders/routes';
import { appointmentRoutes } from '#server/scheduling/appointment-routes';
import { availabilityRoutes } from '#server/scheduling/availability-routes';

async function healthRoutes(app, { core }) {
	const open = { config: { public: true } };
	app.get('/health/live', open, async () => ({ status: 'alive' }));
	app.get('/health', open, async () => {
		await sql`select 1`.execute(core.db).catch(() => {
			throw new Refusal(503, 'not_ready', 'La base de datos no responde.');
		});
		return { status: 'ready' };
	});
}

export const ROUTES = [
	healthRoutes,
	webhookRoutes,
	accountRoutes,
	billingRoutes,
	marketingRoutes,
	alertRoutes,
	calendarRoutes,
	availabilityRoutes,
	appointmentRoutes,
	reminderRoutes,
	inboxRoutes,
	patientRoutes,
	pageRoutes,
];
