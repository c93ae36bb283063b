import { z } from 'zod';
import { modeSchema } from '#schemas/appointment';
import { linkText } from '#schemas/link-code';
import { describeEntitlement, entitlementSchema } from '#server/billing/entitlement';
import { pageUrls } from '#server/pages/addresses';
import { patientNoticeUrl } from '#server/pages/patient-notice';
import { loadPractice, onboardingStep, reasonNotLive } from '#server/practice';
import { signedOut } from './sessions.js';

const optionalText = z.string().nullable();

export const calendarStatusSchema = z.enum(['connected', 'expired', 'revoked']);

/** Only what is named here is sent, so a new column is private until it is added. */
export const meSchema = z.object({
	id: z.uuid(),
	authUid: z.string(),
	email: z.string(),
	displayName: optionalText,
	specialty: optionalText,
	address: optionalText,
	modes: z.array(modeSchema),
	timezone: z.string(),
	contactPhone: optionalText,
	videoLink: optionalText,
	greeting: optionalText,
	linkCode: z.string(),
	link: z.string(),
	marketingOptIn: z.boolean(),
	marketingChangedAt: z.date().nullable(),
	notificationsEnabled: z.boolean(),
	onboardingStep: z.int().min(0).max(3),
	createdAt: z.date(),
	now: z.date(),
	calendar: z
		.object({ status: calendarStatusSchema, account: z.string(), lastSyncAt: z.date().nullable() })
		.nullable(),
	entitlement: entitlementSchema,
	assistant: z.object({
		live: z.boolean(),
		reason: z.enum(['onboarding', 'no_entitlement', 'calendar_expired']).nullable(),
	}),
	links: z.object({ privacy: z.string(), terms: z.string(), patientNotice: z.string() }),
});

export async function describeMe({ db, clock, settings }, professionalId) {
	const practice = await loadPractice(db, professionalId);
	if (!practice) throw signedOut();
	const { id, googleSub, linkCode, calendarStatus: status, lastSyncAt } = practice;
	const now = new Date(clock.now());
	const reason = reasonNotLive(practice, now);
	const { privacy, terms } = pageUrls(settings);
	return meSchema.parse({
		...practice,
		authUid: googleSub ? `google:${googleSub}` : `password:${id}`,
		link: `https://wa.me/${settings.whatsappNumber}?text=${encodeURIComponent(linkText(linkCode))}`,
		onboardingStep: onboardingStep(practice),
		now,
		calendar: status && { status, account: practice.calendarAccount, lastSyncAt },
		entitlement: describeEntitlement(practice, now),
		assistant: { live: !reason, reason },
		links: { privacy, terms, patientNotice: patientNoticeUrl(settings, linkCode) },
	});
}
