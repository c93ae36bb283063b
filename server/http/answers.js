// The records that the API answers with. Only what is named here is sent, so a new column stays
// private until it is added; and the OpenAPI file is written from the same schemas.
import { z } from 'zod';
import { LIVE_STATUSES, modeSchema } from '#schemas/appointment';
import { AVAILABILITY_LIMITS } from '#schemas/availability';

// These come from our own database, so they are described but not checked.
const id = z.string().meta({ format: 'uuid' });
const zonedInstant = z.string().meta({ format: 'date-time' });

const optionalText = z.string().nullable();

export const listOf = (item) => z.object({ items: z.array(item), next: optionalText });

export const slot = z.object({ start: zonedInstant, end: zonedInstant });

export const busyTime = slot.extend({ id: z.string(), allDay: z.boolean() });

export const availability = z.object({
	windows: z.array(z.object({ weekday: z.int(), start: z.string(), end: z.string() })),
	...Object.fromEntries(Object.keys(AVAILABILITY_LIMITS).map((name) => [name, z.int()])),
});

export const reminderSettings = z.object({ professionalId: id, offsetsHours: z.array(z.int()) });

export const appointment = z.object({
	id,
	professionalId: id,
	patientId: id,
	patientName: optionalText,
	...slot.shape,
	mode: modeSchema,
	status: z.enum([...LIVE_STATUSES, 'cancelled', 'no_show', 'completed']),
	calendarEventId: z.string(),
	source: z.enum(['assistant', 'professional']),
	updatedAt: z.date(),
});

const withReminders = appointment.extend({
	reminders: z.array(
		z.object({
			sendAt: zonedInstant,
			status: z.enum(['pending', 'sent', 'skipped', 'failed']),
			reason: optionalText,
		}),
	),
});

export const appointmentDetail = withReminders.extend({ conversationId: id });

export const changedAppointment = appointmentDetail.extend({
	notice: z.enum(['sent', 'withheld']).optional().describe('Whether the patient was told'),
});

const sender = z.enum(['patient', 'assistant', 'professional', 'system']);

export const message = z.object({
	id,
	conversationId: id,
	sender,
	kind: z.string().describe('`text`, or what the patient sent instead, such as `audio`'),
	text: z.string(),
	waMessageId: optionalText,
	deliveryStatus: z.enum(['sent', 'delivered', 'read', 'failed']).nullable(),
	held: z.boolean().describe('It waits for the patient to write again'),
	clientId: id.nullable(),
	createdAt: z.date(),
});

const storedConversation = z.object({
	id,
	handoffReason: z.enum(['clinical', 'requested', 'unclear', 'complaint']).nullable(),
	flagged: z.boolean(),
	lastMessageAt: z.date(),
});

export const conversation = storedConversation.extend({
	professionalId: id,
	patientId: id,
	patientName: optionalText,
	waPhone: optionalText,
	assistantPaused: z.boolean(),
	noContact: z.boolean(),
	handoffOpen: z.boolean(),
	needsAttention: z.boolean(),
	lastMessage: z.object({ sender, text: z.string() }).nullable(),
	windowOpenUntil: z.date().nullable().describe('Until when free text reaches the patient'),
});

export const inbox = listOf(conversation).extend({ attentionCount: z.int() });

export const patient = z.object({
	id,
	professionalId: id,
	conversationId: id,
	name: optionalText,
	waPhone: optionalText,
	consentAt: z.date().nullable(),
	consentVersion: optionalText,
	noContact: z.boolean(),
	assistantPaused: z.boolean(),
	createdAt: z.date(),
});

export const patientDetail = patient.extend({ futureAppointments: z.int() });

export const patientExport = z.object({
	practice: z.object({ displayName: optionalText, address: optionalText }),
	patient: patient.extend({ waUserId: optionalText, consentProof: z.looseObject({}).nullable() }),
	conversation: storedConversation,
	appointments: z.array(withReminders),
	messages: z.array(message),
});
