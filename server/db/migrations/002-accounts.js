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

	`create table sessions (
		id uuid primary key default gen_random_uuid(),
		professional_id uuid not null references professionals on delete cascade,
		token_hash text not null unique,
		used_at timestamptz not null
	)`,
	`create index sessions_by_professional on sessions (professional_id)`,

	`create table one_time_tokens (
		token_hash text primary key,
		purpose text not null check (purpose in ('calendar_consent', 'password_reset')),
		professional_id uuid not null references professionals on delete cascade,
		expires_at timestamptz not null
	)`,
	`create index one_time_tokens_by_professional on one_time_tokens (professional_id)`,

	// The key is a keyed hash, because what is counted is an email or a network address.
	`create table attempts (key text primary key, count integer not null, resets_at timestamptz not null)`,

	`create table entitlements (
		professional_id uuid primary key references professionals on delete cascade,
		product text not null check (product in ('monthly', 'yearly')),
		period_end timestamptz not null,
		trial_end timestamptz
	)`,

	// A phone gets alerts only while the session that registered it lasts.
	`create table devices (
		token text primary key,
		professional_id uuid not null references professionals on delete cascade,
		session_id uuid not null references sessions on delete cascade,
		registered_at timestamptz not null
	)`,
	`create index devices_by_professional on devices (professional_id)`,
	`create index devices_by_session on devices (session_id)`,

	`create table alerts (
		id bigint generated always as identity primary key,
		professional_id uuid not null references professionals on delete cascade,
		kind text not null,
		conversation_id uuid,
		appointment_id uuid,
		only_device text references devices on delete cascade,
		failures integer not null default 0,
		retry_at timestamptz,
		created_at timestamptz not null
	)`,
	`create index alerts_by_professional on alerts (professional_id, id)`,

	`create table push_tickets (
		id text primary key,
		professional_id uuid not null references professionals on delete cascade,
		device_token text not null references devices on delete cascade,
		sent_at timestamptz not null
	)`,
	`create index push_tickets_by_professional on push_tickets (professional_id, sent_at)`,
	`create index push_tickets_by_device on push_tickets (device_token)`,

	// It outlives an account, as a hash of the address, to prove consent and to clean older lists.
	`create table marketing_consents (
		id bigint generated always as identity primary key,
		professional_id uuid references professionals,
		email text,
		email_sha256 text not null,
		opted_in boolean not null,
		place text not null check (place in ('signup', 'paywall', 'settings', 'link', 'deletion')),
		wording_version text not null,
		changed_at timestamptz not null,
		check ((professional_id is null) = (email is null))
	)`,
	`create index marketing_consents_by_professional on marketing_consents (professional_id, id)`,
	`create index marketing_consents_by_address on marketing_consents (email_sha256, id)`,
	`create function keep_consent_record() returns trigger language plpgsql as $$
	begin
		if tg_op = 'UPDATE' then
			old.professional_id := null;
			old.email := null;
			if new is not distinct from old then
				return new;
			end if;
		end if;
		raise exception 'marketing_consents is append-only: a row can only lose its address';
	end $$`,
	`create trigger append_only before update or delete on marketing_consents
		for each row execute function keep_consent_record()`,
	`create trigger never_emptied before truncate on marketing_consents
		execute function keep_consent_record()`,
];
