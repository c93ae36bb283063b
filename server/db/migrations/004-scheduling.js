export const statements = [
	`create extension if not exists btree_gist`,

	`create table availability (
		professional_id uuid primary key references professionals on delete cascade,
		windows jsonb not null,
		slot_minutes integer not null,
		buffer_minutes integer not null,
		min_notice_hours integer not null default 2,
		horizon_days integer not null default 30
	)`,

	`create table calendar_connections (
		professional_id uuid primary key references professionals on delete cascade,
		calendar_id text not null default 'primary',
		status text not null check (status in ('connected', 'expired', 'revoked')),
		google_sub text not null,
		account text not null,
		sealed_refresh_token text not null,
		sync_token text,
		last_sync_at timestamptz,
		next_sync_at timestamptz not null,
		channel jsonb
	)`,
	`create index calendar_connections_by_sub on calendar_connections (google_sub)`,

	// A 'held' row reserves a time while Google is written to; with moves_id, for that appointment.
	`create table appointments (
		id uuid primary key,
		professional_id uuid not null references professionals on delete cascade,
		patient_id uuid not null references patients on delete cascade,
		start_at timestamptz not null,
		end_at timestamptz not null check (end_at > start_at),
		mode text not null check (mode in ('in_person', 'online')),
		status text not null check (
			status in ('held', 'booked', 'confirmed', 'moved', 'cancelled', 'no_show', 'completed')
		),
		source text not null check (source in ('assistant', 'professional')),
		calendar_event_id text not null,
		google_sub text not null,
		request_key text,
		moves_id uuid references appointments on delete cascade,
		set_in_calendar boolean not null default false,
		revision integer not null default 0,
		told_start_at timestamptz,
		edit_seen_at timestamptz,
		notice_due_at timestamptz,
		updated_at timestamptz not null,
		constraint appointments_never_overlap exclude using gist (
			professional_id with =,
			tstzrange(start_at, end_at) with &&,
			coalesce(moves_id, id) with <>
		) where (status in ('held', 'booked', 'confirmed', 'moved') and not set_in_calendar)
	)`,
	`create index appointments_by_start on appointments (professional_id, start_at, id)`,
	`create index appointments_by_end on appointments (professional_id, end_at)`,
	`create index appointments_by_patient on appointments (patient_id, start_at)`,
	`create index appointments_by_event on appointments (calendar_event_id)`,
	`create unique index appointments_by_request on appointments (professional_id, request_key)`,
	`create unique index appointments_one_move on appointments (moves_id) where moves_id is not null`,
	`create index appointments_held on appointments (professional_id) where status = 'held'`,
	`create index appointments_to_notify on appointments (professional_id, notice_due_at)
		where notice_due_at is not null`,

	// What Google has yet to be told. It outlives an erased patient, so it holds ids only.
	`create table calendar_tasks (
		id bigint generated always as identity primary key,
		professional_id uuid not null references professionals on delete cascade,
		google_sub text not null,
		event_id text not null,
		kind text not null check (kind in ('write', 'rename', 'blank', 'delete')),
		only_if_at timestamptz,
		due_at timestamptz not null,
		failures integer not null default 0
	)`,
	`create index calendar_tasks_by_professional on calendar_tasks (professional_id, id)`,

	`create table reminders (
		id bigint generated always as identity primary key,
		appointment_id uuid not null references appointments on delete cascade,
		professional_id uuid not null,
		for_start_at timestamptz not null,
		send_at timestamptz not null,
		status text not null check (status in ('pending', 'sent', 'skipped', 'failed')),
		reason text,
		message_id uuid,
		sent_at timestamptz
	)`,
	`create index reminders_by_appointment on reminders (appointment_id)`,
	`create index reminders_by_message on reminders (message_id) where message_id is not null`,
	`create index reminders_waiting on reminders (professional_id, send_at)
		where status = 'pending' and message_id is null`,
];
