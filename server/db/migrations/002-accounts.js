export const statements = [
	`create table professionals (
		id uuid primary key default gen_random_uuid(),
		email text not null,
		email_verified boolean not null default false,
		password_hash text,
		google_sub text unique,
		display_name text,
		specialty text,
		address text,
		modes text[] not null default '{}',
		timezone text not null default 'America/Mexico_City',
		contact_phone text,
		video_link text,
		greeting text,
		link_code text not null unique,
		reminder_offsets_hours integer[] not null default '{24,2}',
		notifications_enabled boolean not null default true,
		marketing_opt_in boolean not null default false,
		marketing_changed_at timestamptz,
		created_at timestamptz not null
	)`,
	`create unique index professionals_email on professionals (email)`,

	`create table entitlements (
		professional_id uuid primary key references professionals on delete cascade,
		product text not null check (product in ('monthly', 'yearly')),
		period_end timestamptz not null,
		trial_end timestamptz
	)`,

	`create table alerts (
		id bigint generated always as identity primary key,
		professional_id uuid not null references professionals on delete cascade,
		kind text not null,
		conversation_id uuid,
		appointment_id uuid,
		created_at timestamptz not null
	)`,
	`create index alerts_by_professional on alerts (professional_id, id)`,
];
