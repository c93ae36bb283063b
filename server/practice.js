import { sql } from 'kysely';
import { compiledOnce } from '#server/db/compiled';

export const selectPractices = (db) =>
	db
		.selectFrom('professionals as p')
		.leftJoin('entitlements as e', 'e.professionalId', 'p.id')
		.leftJoin('calendarConnections as c', 'c.professionalId', 'p.id')
		.leftJoin('availability as a', 'a.professionalId', 'p.id')
		.selectAll('p')
		.select(['e.product', 'e.periodEnd', 'e.trialEnd'])
		.select(['c.status as calendarStatus', 'c.account as calendarAccount', 'c.lastSyncAt'])
		.select(['c.googleSub as calendarSub', 'c.sealedRefreshToken'])
		.select(['a.windows', 'a.slotMinutes', 'a.bufferMinutes', 'a.minNoticeHours', 'a.horizonDays']);

const practicesWithId = compiledOnce((db, { id }) => selectPractices(db).where('p.id', '=', id));

/** A practice is a professional with their entitlement, calendar connection and availability. */
export const loadPractice = async (db, id) => (await practicesWithId(db, { id }))[0];

export const practicesWithCodes = (db, linkCodes) =>
	selectPractices(db)
		.where('p.linkCode', '=', sql`any(${linkCodes})`)
		.execute();

export const isEntitled = (practice, now) => practice.periodEnd > now;

export const hasProfile = ({ displayName, specialty, modes, address }) =>
	Boolean(
		displayName && specialty && modes.length > 0 && (address || !modes.includes('in_person')),
	);

/** How many of the three steps are finished, in their order. */
export function onboardingStep(practice) {
	const steps = [hasProfile(practice), practice.calendarStatus, practice.windows];
	const unfinished = steps.findIndex((step) => !step);
	return unfinished < 0 ? steps.length : unfinished;
}

/** Why the assistant takes no bookings, or null when it is live. */
export function reasonNotLive(practice, now) {
	if (onboardingStep(practice) < 3) return 'onboarding';
	if (!isEntitled(practice, now)) return 'no_entitlement';
	return practice.calendarStatus === 'connected' ? null : 'calendar_expired';
}
