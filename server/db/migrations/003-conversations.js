export const statements = [
	// A WhatsApp user, who may be the patient of several practices or of none.
	`create table persons (
		id uuid primary key default gen_random_uuid(),
		phone text unique,
		wa_id text,
		user_id text unique,
		phone_number_id text not null,
		window_opened_at timestamptz,
		paced_until timestamptz,
		check (phone is not null or user_id is not null)
	)`,

	// Keyed hashes, because a WhatsApp message id has the phone number inside.
	`create table seen_messages (hash text primary key, seen_at timestamptz not null)`,
	`create index seen_messages_by_age on seen_messages (seen_at)`,

	`create table inbound (
		id uuid primary key default gen_random_uuid(),
		seq bigint generated always as identity,
		person_id uuid not null references persons on delete cascade,
		wa_message_id text not null,
		kind text not null,
		text text not null,
		tap_id text,
		quoted_id text,
		sent_at timestamptz not null,
		received_at timestamptz not null,
		awaits_practice boolean not null default false,
		professional_id uuid references professionals on delete cascade,
		failures integer not null default 0
	)`,
	`create index inbound_by_person on inbound (person_id)`,

	`create table patients (
		id uuid primary key default gen_random_uuid(),
		professional_id uuid not null references professionals on delete cascade,
		person_id uuid not null references persons,
		name text,
		-- A tilde sorts after every letter, so patients who have given no name come last.
		search_name text collate "C" not null default '~',
		consent_at timestamptz,
		consent_proof jsonb,
		no_contact boolean not null default false,
		assistant_paused boolean not null default false,
		created_at timestamptz not null,
		unique (person_id, professional_id),
		check (name is null or consent_at is not null)
	)`,
	`create index patients_by_name on patients (professional_id, search_name, id)`,
	`create index patients_without_consent on patients (created_at) where consent_at is null`,

	`create table conversations (
		id uuid primary key default gen_random_uuid(),
		professional_id uuid not null references professionals on delete cascade,
		patient_id uuid not null unique references patients on delete cascade,
		phone_number_id text not null,
		handoff_reason text check (handoff_reason in ('clinical', 'requested', 'unclear', 'complaint')),
		flagged boolean not null default false,
		dialogue jsonb not null default '{}',
		last_message_at timestamptz not null,
		patient_wrote_at timestamptz,
		practice_wrote_at timestamptz
	)`,
	`create index conversations_by_recency on conversations (professional_id, last_message_at, id)`,
	`create index conversations_needing_attention on conversations (professional_id)
		where handoff_reason is not null or flagged`,

	`create table messages (
		id uuid primary key,
		seq bigint generated always as identity,
		conversation_id uuid not null references conversations on delete cascade,
		sender text not null check (sender in ('patient', 'assistant', 'professional', 'system')),
		kind text not null default 'text',
		text text not null check (length(text) <= 4096),
		wa_message_id text,
		delivery_status text check (delivery_status in ('sent', 'delivered', 'read', 'failed')),
		client_id uuid,
		created_at timestamptz not null
	)`,
	`create index messages_in_order on messages (conversation_id, seq)`,
	`create index messages_by_wa_id on messages (wa_message_id) where wa_message_id is not null`,
	`create unique index messages_by_client_id on messages (conversation_id, client_id)
		where client_id is not null`,

	// A row lives until its message is delivered. It shares its id with that message, if it has one.
	`create table outbox (
		id uuid primary key,
		seq bigint generated always as identity,
		person_id uuid not null references persons on delete cascade,
		professional_id uuid references professionals on delete cascade,
		conversation_id uuid references conversations on delete cascade,
		appointment_id uuid,
		purpose text not null,
		content jsonb not null,
		state text not null default 'pending'
			check (state in ('pending', 'unknown', 'accepted', 'held', 'failed')),
		attempt integer not null default 0,
		failures integer not null default 0,
		repeated boolean not null default false,
		window_refused boolean not null default false,
		due_at timestamptz not null,
		expires_at timestamptz,
		created_at timestamptz not null
	)`,
	`create index outbox_by_person on outbox (person_id)`,
	`create index outbox_by_conversation on outbox (conversation_id)`,
	`create index outbox_by_professional on outbox (professional_id)`,
	`create index outbox_by_appointment on outbox (appointment_id) where appointment_id is not null`,

	// Shared by every process. Unlogged, since losing it only forgets a second of pacing.
	`create unlogged table send_pace (
		phone_number_id text primary key,
		replies_at double precision not null default 0,
		reminders_at double precision not null default 0,
		paused_until double precision not null default 0
	)`,

	`create table erasures (
		id uuid primary key default gen_random_uuid(),
		patient_hash text not null,
		consent_at timestamptz,
		erased_at timestamptz not null
	)`,
];
