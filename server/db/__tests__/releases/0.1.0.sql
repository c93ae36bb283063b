CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE FUNCTION public.keep_consent_record() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
	begin
		if tg_op = 'UPDATE' then
			old.professional_id := null;
			old.email := null;
			if new is not distinct from old then
				return new;
			end if;
		end if;
		raise exception 'marketing_consents is append-only: a row can only lose its address';
	end $$;
CREATE TABLE public.alerts (
    id bigint NOT NULL,
    professional_id uuid NOT NULL,
    kind text NOT NULL,
    conversation_id uuid,
    appointment_id uuid,
    only_device text,
    failures integer DEFAULT 0 NOT NULL,
    retry_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.alerts ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alerts_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.appointments (
    id uuid NOT NULL,
    professional_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    start_at timestamp with time zone NOT NULL,
    end_at timestamp with time zone NOT NULL,
    mode text NOT NULL,
    status text NOT NULL,
    source text NOT NULL,
    calendar_event_id text NOT NULL,
    google_sub text NOT NULL,
    request_key text,
    moves_id uuid,
    set_in_calendar boolean DEFAULT false NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    told_start_at timestamp with time zone,
    edit_seen_at timestamp with time zone,
    notice_due_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT appointments_check CHECK ((end_at > start_at)),
    CONSTRAINT appointments_mode_check CHECK ((mode = ANY (ARRAY['in_person'::text, 'online'::text]))),
    CONSTRAINT appointments_source_check CHECK ((source = ANY (ARRAY['assistant'::text, 'professional'::text]))),
    CONSTRAINT appointments_status_check CHECK ((status = ANY (ARRAY['held'::text, 'booked'::text, 'confirmed'::text, 'moved'::text, 'cancelled'::text, 'no_show'::text, 'completed'::text])))
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.availability (
    professional_id uuid NOT NULL,
    windows jsonb NOT NULL,
    slot_minutes integer NOT NULL,
    buffer_minutes integer NOT NULL,
    min_notice_hours integer DEFAULT 2 NOT NULL,
    horizon_days integer DEFAULT 30 NOT NULL
);
CREATE TABLE public.calendar_connections (
    professional_id uuid NOT NULL,
    calendar_id text DEFAULT 'primary'::text NOT NULL,
    status text NOT NULL,
    google_sub text NOT NULL,
    account text NOT NULL,
    sealed_refresh_token text NOT NULL,
    sync_token text,
    last_sync_at timestamp with time zone,
    next_sync_at timestamp with time zone NOT NULL,
    channel jsonb,
    CONSTRAINT calendar_connections_status_check CHECK ((status = ANY (ARRAY['connected'::text, 'expired'::text, 'revoked'::text])))
);
CREATE TABLE public.calendar_tasks (
    id bigint NOT NULL,
    professional_id uuid NOT NULL,
    google_sub text NOT NULL,
    event_id text NOT NULL,
    kind text NOT NULL,
    only_if_at timestamp with time zone,
    due_at timestamp with time zone NOT NULL,
    failures integer DEFAULT 0 NOT NULL,
    CONSTRAINT calendar_tasks_kind_check CHECK ((kind = ANY (ARRAY['write'::text, 'rename'::text, 'blank'::text, 'delete'::text])))
);
ALTER TABLE public.calendar_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.calendar_tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    professional_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    phone_number_id text NOT NULL,
    handoff_reason text,
    flagged boolean DEFAULT false NOT NULL,
    dialogue jsonb DEFAULT '{}'::jsonb NOT NULL,
    last_message_at timestamp with time zone NOT NULL,
    patient_wrote_at timestamp with time zone,
    practice_wrote_at timestamp with time zone,
    CONSTRAINT conversations_handoff_reason_check CHECK ((handoff_reason = ANY (ARRAY['clinical'::text, 'requested'::text, 'unclear'::text, 'complaint'::text])))
);
CREATE TABLE public.devices (
    token text NOT NULL,
    professional_id uuid NOT NULL,
    session_id uuid NOT NULL,
    registered_at timestamp with time zone NOT NULL
);
CREATE TABLE public.entitlements (
    professional_id uuid NOT NULL,
    product text NOT NULL,
    period_end timestamp with time zone NOT NULL,
    trial_end timestamp with time zone,
    CONSTRAINT entitlements_product_check CHECK ((product = ANY (ARRAY['monthly'::text, 'yearly'::text])))
);
CREATE TABLE public.erasures (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_hash text NOT NULL,
    consent_at timestamp with time zone,
    erased_at timestamp with time zone NOT NULL
);
CREATE TABLE public.inbound (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    person_id uuid NOT NULL,
    wa_message_id text NOT NULL,
    kind text NOT NULL,
    text text NOT NULL,
    tap_id text,
    quoted_id text,
    sent_at timestamp with time zone NOT NULL,
    received_at timestamp with time zone NOT NULL,
    awaits_practice boolean DEFAULT false NOT NULL,
    professional_id uuid,
    failures integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.inbound ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.inbound_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.installation (
    only_row boolean DEFAULT true NOT NULL,
    kind text NOT NULL,
    CONSTRAINT installation_kind_check CHECK ((kind = ANY (ARRAY['sandbox'::text, 'production'::text]))),
    CONSTRAINT installation_only_row_check CHECK (only_row)
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.marketing_consents (
    id bigint NOT NULL,
    professional_id uuid,
    email text,
    email_sha256 text NOT NULL,
    opted_in boolean NOT NULL,
    place text NOT NULL,
    wording_version text NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    CONSTRAINT marketing_consents_check CHECK (((professional_id IS NULL) = (email IS NULL))),
    CONSTRAINT marketing_consents_place_check CHECK ((place = ANY (ARRAY['signup'::text, 'paywall'::text, 'settings'::text, 'link'::text, 'deletion'::text])))
);
ALTER TABLE public.marketing_consents ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.marketing_consents_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    conversation_id uuid NOT NULL,
    sender text NOT NULL,
    kind text DEFAULT 'text'::text NOT NULL,
    text text NOT NULL,
    wa_message_id text,
    delivery_status text,
    client_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT messages_delivery_status_check CHECK ((delivery_status = ANY (ARRAY['sent'::text, 'delivered'::text, 'read'::text, 'failed'::text]))),
    CONSTRAINT messages_sender_check CHECK ((sender = ANY (ARRAY['patient'::text, 'assistant'::text, 'professional'::text, 'system'::text]))),
    CONSTRAINT messages_text_check CHECK ((length(text) <= 4096))
);
ALTER TABLE public.messages ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.messages_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.one_time_tokens (
    token_hash text NOT NULL,
    purpose text NOT NULL,
    professional_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT one_time_tokens_purpose_check CHECK ((purpose = ANY (ARRAY['calendar_consent'::text, 'password_reset'::text])))
);
CREATE TABLE public.outbox (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    person_id uuid NOT NULL,
    professional_id uuid,
    conversation_id uuid,
    appointment_id uuid,
    purpose text NOT NULL,
    content jsonb NOT NULL,
    state text DEFAULT 'pending'::text NOT NULL,
    attempt integer DEFAULT 0 NOT NULL,
    failures integer DEFAULT 0 NOT NULL,
    repeated boolean DEFAULT false NOT NULL,
    window_refused boolean DEFAULT false NOT NULL,
    due_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT outbox_state_check CHECK ((state = ANY (ARRAY['pending'::text, 'unknown'::text, 'accepted'::text, 'held'::text, 'failed'::text])))
);
ALTER TABLE public.outbox ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.outbox_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.patients (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    professional_id uuid NOT NULL,
    person_id uuid NOT NULL,
    name text,
    search_name text DEFAULT '~'::text NOT NULL COLLATE pg_catalog."C",
    consent_at timestamp with time zone,
    consent_proof jsonb,
    no_contact boolean DEFAULT false NOT NULL,
    assistant_paused boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT patients_check CHECK (((name IS NULL) OR (consent_at IS NOT NULL)))
);
CREATE TABLE public.persons (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    wa_id text,
    user_id text,
    phone_number_id text NOT NULL,
    window_opened_at timestamp with time zone,
    paced_until timestamp with time zone,
    CONSTRAINT persons_check CHECK (((phone IS NOT NULL) OR (user_id IS NOT NULL)))
);
CREATE TABLE public.professionals (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    email_verified boolean DEFAULT false NOT NULL,
    password_hash text,
    google_sub text,
    display_name text,
    specialty text,
    address text,
    modes text[] DEFAULT '{}'::text[] NOT NULL,
    timezone text DEFAULT 'America/Mexico_City'::text NOT NULL,
    contact_phone text,
    video_link text,
    greeting text,
    link_code text NOT NULL,
    reminder_offsets_hours integer[] DEFAULT '{24,2}'::integer[] NOT NULL,
    notifications_enabled boolean DEFAULT true NOT NULL,
    marketing_opt_in boolean DEFAULT false NOT NULL,
    marketing_changed_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.push_tickets (
    id text NOT NULL,
    professional_id uuid NOT NULL,
    device_token text NOT NULL,
    sent_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reminders (
    id bigint NOT NULL,
    appointment_id uuid NOT NULL,
    professional_id uuid NOT NULL,
    for_start_at timestamp with time zone NOT NULL,
    send_at timestamp with time zone NOT NULL,
    status text NOT NULL,
    reason text,
    message_id uuid,
    sent_at timestamp with time zone,
    CONSTRAINT reminders_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'sent'::text, 'skipped'::text, 'failed'::text])))
);
ALTER TABLE public.reminders ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reminders_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.seen_messages (
    hash text NOT NULL,
    seen_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.send_pace (
    phone_number_id text NOT NULL,
    replies_at double precision DEFAULT 0 NOT NULL,
    reminders_at double precision DEFAULT 0 NOT NULL,
    paused_until double precision DEFAULT 0 NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    professional_id uuid NOT NULL,
    token_hash text NOT NULL,
    used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.timers (
    queue text NOT NULL,
    key text NOT NULL,
    due_at timestamp with time zone NOT NULL
);
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (4, '338a4923-dfec-4930-b35f-f7200b2676d9', 'calendar_expired', NULL, NULL, 'ExponentPushToken[phone-2]', 1, '2027-01-07 15:05:07.964+00', '2027-01-07 15:05:05.518+00');
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (6, '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'delivery_failed', '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'cc925a01-de15-427a-8d2e-77d4f18b5e7c', 'ExponentPushToken[phone-1]', 1, '2027-01-07 15:05:08.13+00', '2027-01-07 15:05:05.654+00');
INSERT INTO public.appointments VALUES ('1d705d76-ff20-426f-b33e-29682b508633', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '4e825fbd-eb0b-46fa-b6db-816e510cf591', '2027-01-07 18:00:00+00', '2027-01-07 18:50:00+00', 'in_person', 'booked', 'assistant', '2eff6c71bf144bcf9496624c84976067', '10187619015917730511', '088f010a-b505-441d-b309-3f2ade876a3d 1799344800000', NULL, false, 1, NULL, NULL, NULL, '2027-01-06 14:00:03.505+00');
INSERT INTO public.appointments VALUES ('862939b9-6d22-45fe-8f2d-23147bcfa5cf', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '4e825fbd-eb0b-46fa-b6db-816e510cf591', '2027-01-11 15:00:00+00', '2027-01-11 15:50:00+00', 'in_person', 'booked', 'assistant', '41edc682962749c89305dbb5bb8d0a36', '10187619015917730511', '28ef7175-64b9-4e1a-adb6-dce2bc547335 1799679600000', NULL, false, 1, NULL, NULL, NULL, '2027-01-06 14:00:03.705+00');
INSERT INTO public.appointments VALUES ('eb7c5e76-c6e2-4646-8768-4457a03d4e89', '338a4923-dfec-4930-b35f-f7200b2676d9', '348cf205-fa0a-4b41-87b1-b2cc7cbfbe18', '2027-01-13 15:00:00+00', '2027-01-13 15:50:00+00', 'in_person', 'cancelled', 'assistant', '2a86e8129a5341f68bec3c7a6f4087e2', '11851802980453279496', 'fae0d71a-0fd5-4cb3-9c96-d322c1c9ea97 1799852400000', NULL, false, 2, NULL, NULL, NULL, '2027-01-07 15:05:05.452+00');
INSERT INTO public.appointments VALUES ('cc925a01-de15-427a-8d2e-77d4f18b5e7c', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '9ea5909c-9e5b-44b8-a452-0e1c00fa89e2', '2027-01-12 15:00:00+00', '2027-01-12 15:50:00+00', 'in_person', 'cancelled', 'assistant', '163b4990fecd46db92a6ec7fe7948bc2', '10187619015917730511', '7c12da2d-55c8-4192-bed9-43988cb3e900 1799766000000', NULL, false, 2, NULL, NULL, NULL, '2027-01-07 15:05:05.585+00');
INSERT INTO public.attempts VALUES ('Uk1ssxpzwWZo0k0a3yi1Ac65ro1tUQVDGM6aEc5Xhuk', 1, '2027-01-07 15:06:05.651+00');
INSERT INTO public.attempts VALUES ('t43X0sxg7dDmcRPjTs3-2CSmmq4lIcUOtjssARVxhsw', 1, '2027-01-07 15:20:05.656+00');
INSERT INTO public.availability VALUES ('8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '[{"end": "14:00", "start": "09:00", "weekday": 1}, {"end": "20:00", "start": "16:00", "weekday": 1}, {"end": "14:00", "start": "09:00", "weekday": 2}, {"end": "20:00", "start": "16:00", "weekday": 2}, {"end": "14:00", "start": "09:00", "weekday": 3}, {"end": "20:00", "start": "16:00", "weekday": 3}, {"end": "14:00", "start": "09:00", "weekday": 4}, {"end": "20:00", "start": "16:00", "weekday": 4}, {"end": "14:00", "start": "09:00", "weekday": 5}, {"end": "20:00", "start": "16:00", "weekday": 5}]', 50, 10, 2, 30);
INSERT INTO public.availability VALUES ('338a4923-dfec-4930-b35f-f7200b2676d9', '[{"end": "14:00", "start": "09:00", "weekday": 1}, {"end": "20:00", "start": "16:00", "weekday": 1}, {"end": "14:00", "start": "09:00", "weekday": 2}, {"end": "20:00", "start": "16:00", "weekday": 2}, {"end": "14:00", "start": "09:00", "weekday": 3}, {"end": "20:00", "start": "16:00", "weekday": 3}, {"end": "14:00", "start": "09:00", "weekday": 4}, {"end": "20:00", "start": "16:00", "weekday": 4}, {"end": "14:00", "start": "09:00", "weekday": 5}, {"end": "20:00", "start": "16:00", "weekday": 5}]', 50, 10, 2, 30);
INSERT INTO public.calendar_connections VALUES ('8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'primary', 'connected', '10187619015917730511', 'agenda1@example.com', 'A_bEoCGXvqCg4lyY.bEIYyUYOked9haM2FraldQ.wBKJZwWsnZ4guhMCMghc2ZUrt-LLGBfJrzcGsDyr9WJ2Z8W8mOMD', 'eyJhY2NvdW50IjoiYWdlbmRhMUBleGFtcGxlLmNvbSIsInN5bmNFcmEiOjAsInZlcnNpb24iOjN9', '2027-01-07 15:05:05.199+00', '2027-01-07 15:08:43.939+00', NULL);
INSERT INTO public.calendar_connections VALUES ('338a4923-dfec-4930-b35f-f7200b2676d9', 'primary', 'expired', '11851802980453279496', 'agenda2@example.com', 'blTihVMw4Vtg6HE7.6uBKW-CrY3rhiB8vnjiyZQ.cE-FU2Stcq6HycM4mYVCYverDOzoytdoWJc2s-PIINttYqi99XYL', 'eyJhY2NvdW50IjoiYWdlbmRhMkBleGFtcGxlLmNvbSIsInN5bmNFcmEiOjAsInZlcnNpb24iOjF9', '2027-01-07 15:05:05.196+00', '2027-01-07 15:09:40.896+00', NULL);
INSERT INTO public.calendar_tasks OVERRIDING SYSTEM VALUE VALUES (1, '338a4923-dfec-4930-b35f-f7200b2676d9', '11851802980453279496', '2a86e8129a5341f68bec3c7a6f4087e2', 'delete', NULL, '2027-01-07 15:05:16.482+00', 1);
INSERT INTO public.conversations VALUES ('bdfc838e-3be5-4e23-b2e2-9356d2809519', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '4e825fbd-eb0b-46fa-b6db-816e510cf591', '100200300400500', NULL, false, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244003625, "namedIn": null, "offered": null, "noticeAt": 1799244003029, "question": null, "cancelled": null}', '2027-01-07 15:00:05.016+00', '2027-01-06 14:00:03.705+00', '2027-01-07 15:00:05.016+00');
INSERT INTO public.conversations VALUES ('e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', '338a4923-dfec-4930-b35f-f7200b2676d9', '348cf205-fa0a-4b41-87b1-b2cc7cbfbe18', '100200300400500', NULL, false, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244004131, "namedIn": null, "offered": null, "noticeAt": 1799244003804, "question": null, "cancelled": null}', '2027-01-07 15:05:05.452+00', '2027-01-06 14:00:04.23+00', '2027-01-07 15:05:05.452+00');
INSERT INTO public.conversations VALUES ('1da6ef81-c41c-4692-aee2-dd1ee94ddd43', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '9ea5909c-9e5b-44b8-a452-0e1c00fa89e2', '100200300400500', 'requested', true, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244004669, "namedIn": null, "offered": null, "noticeAt": 1799244004307, "question": null, "cancelled": null}', '2027-01-07 15:05:05.585+00', '2027-01-07 15:05:05.326+00', '2027-01-07 15:05:05.585+00');
INSERT INTO public.devices VALUES ('ExponentPushToken[phone-1]', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '0df9bb81-1a63-469a-8b9b-c68a76e2a7bb', '2027-01-06 14:00:01.407+00');
INSERT INTO public.devices VALUES ('ExponentPushToken[phone-2]', '338a4923-dfec-4930-b35f-f7200b2676d9', '55d0da79-c2de-4f0d-a04c-663101dff90a', '2027-01-06 14:00:02.027+00');
INSERT INTO public.entitlements VALUES ('8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'yearly', '2028-01-06 14:00:01.827+00', NULL);
INSERT INTO public.entitlements VALUES ('338a4923-dfec-4930-b35f-f7200b2676d9', 'monthly', '2027-01-20 14:00:02.136+00', '2027-01-20 14:00:02.136+00');
INSERT INTO public.erasures VALUES ('9b0c009d-a672-487e-a6fd-267c2866ed7a', 'VRS9YEgtfLgr6xdtNliK61TKpie-maYZHg9oG3hpEOQ', '2027-01-06 14:00:02.734+00', '2027-01-06 14:00:02.985+00');
INSERT INTO public.inbound OVERRIDING SYSTEM VALUE VALUES ('6cd92417-847d-46fa-a8cb-084eff918e87', 21, '2e843b6f-c632-4fe8-825b-3012096ae053', 'wamid.NTIxNTUwMDAwMDAwMyA5Y2Q1LTQwZGMwYzg4MGYzMw==', 'text', 'hola', NULL, NULL, '2027-01-07 15:05:05+00', '2027-01-07 15:05:05.229+00', true, NULL, 0);
INSERT INTO public.installation VALUES (true, 'sandbox');
INSERT INTO public.kysely_migration VALUES ('001-installation', '2027-01-06T08:31:50.843Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-06T08:31:50.990Z');
INSERT INTO public.kysely_migration VALUES ('003-conversations', '2027-01-06T08:31:51.159Z');
INSERT INTO public.kysely_migration VALUES ('004-scheduling', '2027-01-06T08:31:51.347Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.marketing_consents OVERRIDING SYSTEM VALUE VALUES (1, '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'profesional1@example.com', '4906a60effe15c8f3754343129a37c3b3bc21da62634d6bbd75ab46fc1069ea1', true, 'settings', '2027-01', '2027-01-06 14:00:02.163+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('ea1711f6-9b2d-4f1c-93b7-730f36d2290b', 12, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', '*Psic. Ana Torres*
Gracias, María Muñoz.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyA5YWFhLWI0MjY3MGRhY2FjMA==', 'delivered', NULL, '2027-01-06 14:00:03.219+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('80fc09cc-3b7c-4931-9e20-ccc5468d4249', 13, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'el jueves en la tarde 59QGVD24', 'wamid.NTIxNTUwMDAwMDAwMyBhOTM1LTg3NDUwZTI5ZmZiNA==', NULL, NULL, '2027-01-06 14:00:03.303+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('b6f936d4-1af9-4daa-9b6c-341d62461756', 7, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'Hola, quiero agendar una cita. Código: 59QGVD24', 'wamid.NTIxNTUwMDAwMDAwMyBhYzk0LWJkODZjZDc1YTdiOA==', NULL, NULL, '2027-01-06 14:00:03.01+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('bc643733-8477-4251-a487-19893f8fc7b1', 8, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', 'Hola, soy el asistente automático de Psic. Ana Torres. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/59QGVD24

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwMyA5M2ZiLWVkYzc3MmY4NjE2YQ==', 'delivered', NULL, '2027-01-06 14:00:03.037+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('280840e2-4fe7-4279-ba19-a1066b86fbb7', 9, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwMyBhOTQzLTNjMGY3ZmU0ZDEwYw==', NULL, NULL, '2027-01-06 14:00:03.104+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('2e5369a2-1608-411f-bfa8-5b0e52bbe683', 10, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', '*Psic. Ana Torres*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwMyBiNGI2LTQ1Y2ZhOTUwYTY5Ng==', 'delivered', NULL, '2027-01-06 14:00:03.12+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1cd8af22-fd7b-486d-a04a-82d1dfdd1e9b', 11, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'María Muñoz', 'wamid.NTIxNTUwMDAwMDAwMyBhYzg4LTg3YjQ5ZTE1MDI5MQ==', NULL, NULL, '2027-01-06 14:00:03.19+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('a769d5c4-9b16-436b-a74d-5a3d9608c12f', 14, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', '*Psic. Ana Torres*
Tengo libre:
1. Jueves 7 de enero, 12:00 p.m.
2. Jueves 7 de enero, 1:00 p.m.
3. Jueves 7 de enero, 4:00 p.m.
4. Jueves 7 de enero, 5:00 p.m.
5. Jueves 7 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyA5YTM5LWI3MDVjMDU2MzMzOQ==', 'delivered', NULL, '2027-01-06 14:00:03.389+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('088f010a-b505-441d-b309-3f2ade876a3d', 15, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'Jue 7, 12:00 p.m.', 'wamid.NTIxNTUwMDAwMDAwMyBhYTgwLWYyZWRjZjFiYzM1Mw==', NULL, NULL, '2027-01-06 14:00:03.463+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('9b7d4644-628a-48c8-b35c-826e060daeef', 16, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el jueves 7 de enero a las 12:00 p.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyBhMDA0LTBlOGE3NzIwNWNhMA==', 'delivered', NULL, '2027-01-06 14:00:03.505+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('8c9c7e7d-abd3-4180-8f3f-24912e0edfcd', 17, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'quiero una cita el lunes 59QGVD24', 'wamid.NTIxNTUwMDAwMDAwMyBhNTU4LWFmYzk2YjA5YWZjMA==', NULL, NULL, '2027-01-06 14:00:03.605+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('aa259f7b-0289-49e5-a091-9e0fdf72a4c0', 18, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', '*Psic. Ana Torres*
Ya tienes cita el jueves 7 de enero a las 12:00 p.m. Esta sería otra más, a nombre de María Muñoz.

Tengo libre:
1. Lunes 11 de enero, 9:00 a.m.
2. Lunes 11 de enero, 11:00 a.m.
3. Lunes 11 de enero, 1:00 p.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Lunes 11 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBiYTM3LTY3ZWUyMzYxZWRkMQ==', 'delivered', NULL, '2027-01-06 14:00:03.625+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('28ef7175-64b9-4e1a-adb6-dce2bc547335', 19, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'patient', 'text', 'Lun 11, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwMyA5NjBhLTJhNTAxYmE2ZjExOA==', NULL, NULL, '2027-01-06 14:00:03.667+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('491709da-2f99-464c-b064-5084700e6208', 20, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el lunes 11 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA4MjA5LTY4OWVkNzAwMDQzZA==', 'delivered', NULL, '2027-01-06 14:00:03.705+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('3aa38461-43a9-4d09-bd66-97eef31cb889', 21, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'patient', 'text', 'Hola, quiero agendar una cita. Código: W868GUYK', 'wamid.NTIxNTUwMDAwMDAwMyA5MmEwLTczOTBmZTI4ZGFmNg==', NULL, NULL, '2027-01-06 14:00:03.789+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('52172590-77ba-4dd4-b8c0-5f95e06d4cb6', 22, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', 'Hola, soy el asistente automático de Nut. Eva Ríos. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/W868GUYK

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwMyA5YzA5LTgyMmZkNjg1Y2RmMQ==', 'delivered', NULL, '2027-01-06 14:00:03.818+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('90248257-61aa-4cba-9445-5ff0ef8cce60', 23, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwMyA5ZDNiLTUyZjljNDVjMDNmZQ==', NULL, NULL, '2027-01-06 14:00:03.922+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('2abb0939-ac79-425f-a5cb-61474a8853cf', 24, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', '*Nut. Eva Ríos*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwMyA5ODU0LTI1YTUyOTYyZGQwYw==', 'delivered', NULL, '2027-01-06 14:00:03.937+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('fd2d29a4-c696-4c0e-b4e0-56c3a692a41d', 25, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'patient', 'text', 'María Muñoz', 'wamid.NTIxNTUwMDAwMDAwMyBiYTc5LTA4YWUwNTBhMTI3MQ==', NULL, NULL, '2027-01-06 14:00:03.99+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('47dc8118-72ed-4c9a-9d49-7c2dd854bbb0', 26, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', '*Nut. Eva Ríos*
Gracias, María Muñoz.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBhYjI3LWY5MmIxNjdjYWFjZA==', 'delivered', NULL, '2027-01-06 14:00:04.01+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('ee8b2db9-a99e-4b57-b240-9722fb6644ca', 27, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'patient', 'text', 'el miércoles W868GUYK', 'wamid.NTIxNTUwMDAwMDAwMyA5Zjk3LTRmMDI0MGVmMjg2MA==', NULL, NULL, '2027-01-06 14:00:04.105+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('07b926bc-d6ab-413b-8865-4461e10becf5', 28, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', '*Nut. Eva Ríos*
Tengo libre:
1. Miércoles 13 de enero, 9:00 a.m.
2. Miércoles 13 de enero, 11:00 a.m.
3. Miércoles 13 de enero, 1:00 p.m.
4. Miércoles 13 de enero, 4:00 p.m.
5. Miércoles 13 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBiNTM1LThlN2RhOGVjZjRkNg==', 'delivered', NULL, '2027-01-06 14:00:04.131+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('fae0d71a-0fd5-4cb3-9c96-d322c1c9ea97', 29, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'patient', 'text', 'Mié 13, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwMyA4NGZhLTYwMDc3Y2UyNTQ4Nw==', NULL, NULL, '2027-01-06 14:00:04.183+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('c4c6eb88-05a4-4f0b-81c2-aacb9a350f61', 30, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', 'Tu cita con Nut. Eva Ríos quedó agendada para el miércoles 13 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyBiZWU1LTI3YTUwN2QyNTMwNA==', 'delivered', NULL, '2027-01-06 14:00:04.23+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('5c10fb3d-4147-414e-87d7-d716f7b8e3a3', 31, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'Hola, quiero agendar una cita. Código: 59QGVD24', 'wamid.NTIxNTUwMDAwMDAwNCBhOGY4LTVkYzc2YmI1YWQzMg==', NULL, NULL, '2027-01-06 14:00:04.293+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1009351c-673d-4777-8ee8-d91b8c8bba3c', 32, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', 'Hola, soy el asistente automático de Psic. Ana Torres. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/59QGVD24

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwNCBhMWNmLWEyNTIwODk0Y2FlNg==', 'delivered', NULL, '2027-01-06 14:00:04.317+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('9f3249f0-740e-474d-ab7b-c87f83295e17', 35, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'Seán O''Brien', 'wamid.NTIxNTUwMDAwMDAwNCBhOGI3LTM4YjI2NGUyZjlkYw==', NULL, NULL, '2027-01-06 14:00:04.53+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('40ee284f-a993-4a83-8018-0c7c864d709c', 36, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', '*Psic. Ana Torres*
Gracias, Seán O''Brien.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwNCA4ZTM0LTA5MTY5ZTY2YzA5Mg==', 'delivered', NULL, '2027-01-06 14:00:04.561+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('805820de-364a-4128-96b9-1bad0670859c', 42, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'quiero hablar con una persona', 'wamid.NTIxNTUwMDAwMDAwNCBhNmQwLWZhOTg3NzRlNjQ5YQ==', NULL, NULL, '2027-01-07 15:05:05.297+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('438755c3-97de-41bf-a63a-bb0dd608b3e1', 43, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', 'Ya le avisé a Psic. Ana Torres, quien te responderá por aquí en cuanto pueda.', 'wamid.NTIxNTUwMDAwMDAwNCA4MjcwLTk5ZTFlMjgyZGNiMg==', 'delivered', NULL, '2027-01-07 15:05:05.326+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('07168b47-7af4-4f66-b107-c4c75d67172c', 33, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwNCBiM2M4LWFiZGMxMmUyODhkMg==', NULL, NULL, '2027-01-06 14:00:04.418+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('50b9086f-0c0e-42cd-a250-3cef898aea2d', 34, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', '*Psic. Ana Torres*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwNCBhZGQ4LTkzMGZjYzZmOTczNw==', 'delivered', NULL, '2027-01-06 14:00:04.461+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('52057670-5747-4bb5-b43e-9985219ad73d', 37, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'el martes 59QGVD24', 'wamid.NTIxNTUwMDAwMDAwNCA5YmQzLTg3MWNhNDQ5NzljYg==', NULL, NULL, '2027-01-06 14:00:04.641+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('b810857c-c921-4324-9514-f81ecbc87038', 38, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', '*Psic. Ana Torres*
Tengo libre:
1. Martes 12 de enero, 9:00 a.m.
2. Martes 12 de enero, 11:00 a.m.
3. Martes 12 de enero, 1:00 p.m.
4. Martes 12 de enero, 4:00 p.m.
5. Martes 12 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwNCBiOTVjLWZjYTg1MjRhMDI3Mw==', 'delivered', NULL, '2027-01-06 14:00:04.669+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('7c12da2d-55c8-4192-bed9-43988cb3e900', 39, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'patient', 'text', 'Mar 12, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwNCBiNzc4LWMyNTFkOGRkZWFmYQ==', NULL, NULL, '2027-01-06 14:00:04.746+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1d0c1609-ee4c-4dc7-9509-3ab17b9d3682', 40, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el martes 12 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwNCA5MjllLTBiOGM0Mjc5OTMzNA==', 'delivered', NULL, '2027-01-06 14:00:04.77+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('354509c4-62f8-44ca-a2e3-9e3bf097502c', 41, 'bdfc838e-3be5-4e23-b2e2-9356d2809519', 'assistant', 'text', 'Te recordamos tu cita con Psic. Ana Torres el jueves 7 de enero a las 12:00 p.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

¿Nos confirmas tu asistencia? Toca un botón, o responde CONFIRMO o CANCELAR.', 'wamid.NTIxNTUwMDAwMDAwMyA5NmE5LTQ4ODhjNTcwYTJiMQ==', 'delivered', NULL, '2027-01-07 15:00:05.016+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('f5ceee26-eb1b-47c8-b9eb-af2a08a9fbb9', 45, '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'assistant', 'text', 'Tu cita con Psic. Ana Torres del martes 12 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.', NULL, 'failed', NULL, '2027-01-07 15:05:05.585+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('0b524f2b-89ad-4e77-9903-13248ce90f2e', 44, 'e57b7a87-ea18-49e1-b176-9aaa27e9fa7e', 'assistant', 'text', 'Tu cita con Nut. Eva Ríos del miércoles 13 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA4ODQyLTBmZDBlMjE5Y2VhYg==', 'delivered', NULL, '2027-01-07 15:05:05.452+00');
INSERT INTO public.one_time_tokens VALUES ('1fa29206fbd510069311bc5266f64d3a994429a393fcf0028606b1eb7cd7fb1a', 'calendar_consent', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 15:35:05.632+00');
INSERT INTO public.outbox OVERRIDING SYSTEM VALUE VALUES ('f5ceee26-eb1b-47c8-b9eb-af2a08a9fbb9', 25, 'cd5684c7-6dcf-4ed6-a6b0-794266e27c64', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '1da6ef81-c41c-4692-aee2-dd1ee94ddd43', 'cc925a01-de15-427a-8d2e-77d4f18b5e7c', 'notice', '{"text": "Tu cita con Psic. Ana Torres del martes 12 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.", "options": [{"id": "59QGVD24:book:cc925a01-de15-427a-8d2e-77d4f18b5e7c:1799766000000", "title": "Agendar cita"}], "asTemplate": {"values": {"when": "martes 12 de enero a las 9:00 a.m.", "place": "presencial, en Av. Reforma 10, CDMX", "practice": "Psic. Ana Torres"}, "payloads": ["59QGVD24:book:cc925a01-de15-427a-8d2e-77d4f18b5e7c:1799766000000"], "template": "cancelled"}}', 'failed', 1, 0, false, false, '2027-01-07 15:07:05.642+00', '2027-01-12 15:00:00+00', '2027-01-07 15:05:05.585+00');
INSERT INTO public.patients VALUES ('4e825fbd-eb0b-46fa-b6db-816e510cf591', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2e843b6f-c632-4fe8-825b-3012096ae053', 'María Muñoz', 'maria munoz', '2027-01-06 14:00:03.12+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/59QGVD24", "acceptedWith": {"text": "Acepto", "messageId": "280840e2-4fe7-4279-ba19-a1066b86fbb7", "waMessageId": "wamid.NTIxNTUwMDAwMDAwMyBhOTQzLTNjMGY3ZmU0ZDEwYw=="}, "noticeSentAt": "2027-01-06T14:00:03.029Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:03.037+00');
INSERT INTO public.patients VALUES ('348cf205-fa0a-4b41-87b1-b2cc7cbfbe18', '338a4923-dfec-4930-b35f-f7200b2676d9', '2e843b6f-c632-4fe8-825b-3012096ae053', 'María Muñoz', 'maria munoz', '2027-01-06 14:00:03.937+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/W868GUYK", "acceptedWith": {"text": "Acepto", "messageId": "90248257-61aa-4cba-9445-5ff0ef8cce60", "waMessageId": "wamid.NTIxNTUwMDAwMDAwMyA5ZDNiLTUyZjljNDVjMDNmZQ=="}, "noticeSentAt": "2027-01-06T14:00:03.804Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:03.818+00');
INSERT INTO public.patients VALUES ('9ea5909c-9e5b-44b8-a452-0e1c00fa89e2', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'cd5684c7-6dcf-4ed6-a6b0-794266e27c64', 'Seán O''Brien', 'sean o''brien', '2027-01-06 14:00:04.461+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/59QGVD24", "acceptedWith": {"text": "Acepto", "messageId": "07168b47-7af4-4f66-b107-c4c75d67172c", "waMessageId": "wamid.NTIxNTUwMDAwMDAwNCBiM2M4LWFiZGMxMmUyODhkMg=="}, "noticeSentAt": "2027-01-06T14:00:04.307Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:04.317+00');
INSERT INTO public.persons VALUES ('2e843b6f-c632-4fe8-825b-3012096ae053', '+525500000003', '5215500000003', 'MX.14080254981890509711', '100200300400500', '2027-01-07 15:05:05+00', '2027-01-07 15:05:17.243+00');
INSERT INTO public.persons VALUES ('cd5684c7-6dcf-4ed6-a6b0-794266e27c64', '+525500000004', '5215500000004', 'MX.9529990203086540784', '100200300400500', '2027-01-07 15:05:05+00', '2027-01-07 15:05:17.326+00');
INSERT INTO public.professionals VALUES ('338a4923-dfec-4930-b35f-f7200b2676d9', 'profesional2@example.com', false, '$argon2id$v=19$m=19456,t=2,p=1$24vYl+P27JXJDu9I4AndzQ$AxPvdQZ0EDuXlDIQtfaMu9lAG4r+GvjWl60txhEVKu0', NULL, 'Nut. Eva Ríos', 'psychology', 'Av. Reforma 10, CDMX', '{in_person}', 'America/Mexico_City', NULL, NULL, NULL, 'W868GUYK', '{24,2}', true, false, NULL, '2027-01-06 14:00:02.01+00');
INSERT INTO public.professionals VALUES ('8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'profesional1@example.com', false, '$argon2id$v=19$m=19456,t=2,p=1$CSTaA6PItnS65BaukPCvGQ$0gBeqDB27yGHn5zBtm9ZPJfBU5xWgM3vJMAMKKDN2w8', NULL, 'Psic. Ana Torres', 'psychology', 'Av. Reforma 10, CDMX', '{in_person}', 'America/Mexico_City', NULL, NULL, NULL, '59QGVD24', '{24,2}', true, true, '2027-01-06 14:00:02.163+00', '2027-01-06 14:00:01.373+00');
INSERT INTO public.push_tickets VALUES ('b7d7ae0d-a070-4cb8-9bdd-198c90968742', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', 'ExponentPushToken[phone-1]', '2027-01-07 15:05:05.351+00');
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (2, '1d705d76-ff20-426f-b33e-29682b508633', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 18:00:00+00', '2027-01-07 16:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (3, '862939b9-6d22-45fe-8f2d-23147bcfa5cf', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-11 15:00:00+00', '2027-01-10 15:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (4, '862939b9-6d22-45fe-8f2d-23147bcfa5cf', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-11 15:00:00+00', '2027-01-11 13:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (1, '1d705d76-ff20-426f-b33e-29682b508633', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 18:00:00+00', '2027-01-06 18:00:00+00', 'sent', NULL, '354509c4-62f8-44ca-a2e3-9e3bf097502c', '2027-01-07 15:00:05.1+00');
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (5, 'eb7c5e76-c6e2-4646-8768-4457a03d4e89', '338a4923-dfec-4930-b35f-f7200b2676d9', '2027-01-13 15:00:00+00', '2027-01-12 15:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (6, 'eb7c5e76-c6e2-4646-8768-4457a03d4e89', '338a4923-dfec-4930-b35f-f7200b2676d9', '2027-01-13 15:00:00+00', '2027-01-13 13:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (7, 'cc925a01-de15-427a-8d2e-77d4f18b5e7c', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-12 15:00:00+00', '2027-01-11 15:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (8, 'cc925a01-de15-427a-8d2e-77d4f18b5e7c', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-12 15:00:00+00', '2027-01-12 13:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.seen_messages VALUES ('CXdgUtCRCicK7dRbxpfnMLNC3gijlBveHDpLhcI8ZJI', '2027-01-06 14:00:02.18+00');
INSERT INTO public.seen_messages VALUES ('ghVHiB4NTKWMrJFtb_nARKPnucDjhtDyK9-X6lNl95A', '2027-01-06 14:00:02.703+00');
INSERT INTO public.seen_messages VALUES ('93xBPs-UXHwh-3dC3una9MvvMiykgFNEyG85U3nrWqw', '2027-01-06 14:00:02.845+00');
INSERT INTO public.seen_messages VALUES ('0FtcPhSomYam2kKRCLfDL-lFXkYtuUOQJ9G0THRs8Fk', '2027-01-06 14:00:03.01+00');
INSERT INTO public.seen_messages VALUES ('G5KhaCON2bMbCCy-yH13VjhdDSQA1HKel2MlK604aYs', '2027-01-06 14:00:03.104+00');
INSERT INTO public.seen_messages VALUES ('_a7X05BiUv1s-uS94OFbpIQ2C7C1UaDaw5IE9xl6dTs', '2027-01-06 14:00:03.19+00');
INSERT INTO public.seen_messages VALUES ('IKhF8z8hYRywmUreJwnrVB4u-uw7b5d7ItlbRoGof8g', '2027-01-06 14:00:03.303+00');
INSERT INTO public.seen_messages VALUES ('JE7FT5hFkJ-PppO6qVlOPGCV17ON6YBL8IUNe0zdl3A', '2027-01-06 14:00:03.463+00');
INSERT INTO public.seen_messages VALUES ('7ufLVRM_CaArkimCBqNECkuDVgg43k8fgyjEoEbGL5w', '2027-01-06 14:00:03.605+00');
INSERT INTO public.seen_messages VALUES ('ekJBlF7oNQSNCbkbOOeYu5PXCevWFnWReUO4AK_6fJg', '2027-01-06 14:00:03.667+00');
INSERT INTO public.seen_messages VALUES ('UHdri9OsHOtmPSBkcYGr7tmctHWoHiHChucj5ZaFsM4', '2027-01-06 14:00:03.789+00');
INSERT INTO public.seen_messages VALUES ('Q9Q2BfMPQUh4aFRrBPuI5QaFi8VYngVfHbYtReg5ChY', '2027-01-06 14:00:03.922+00');
INSERT INTO public.seen_messages VALUES ('Z24cM3IGQRf0L8FxVaepF1YBWLkgMglmyqrJB5SiYt4', '2027-01-06 14:00:03.99+00');
INSERT INTO public.seen_messages VALUES ('MzpM7C8v9AzDta7rbzhylLgJnl-sFK6guqPDQgevy5A', '2027-01-06 14:00:04.105+00');
INSERT INTO public.seen_messages VALUES ('urpHWWTKVuP8wKK7uNTrnK8FzhRQHqDSunaKsC-iAzM', '2027-01-06 14:00:04.183+00');
INSERT INTO public.seen_messages VALUES ('MPu9pH8W2OXtNhL9BsW8hJDJLAMdJ1BERX5R0f2IX10', '2027-01-06 14:00:04.293+00');
INSERT INTO public.seen_messages VALUES ('tjp1S9EnXVRo1OD0Pm677x4MzVWb3pGZNbt8Nnvm41A', '2027-01-06 14:00:04.418+00');
INSERT INTO public.seen_messages VALUES ('ekeOBDiQuNeS-e-297qZBLJj8lweftCXC4yMN85mDmE', '2027-01-06 14:00:04.53+00');
INSERT INTO public.seen_messages VALUES ('JZ-rzTufaa-i9B6iIH_WzQgFs6_yFRethFL63J2EQt4', '2027-01-06 14:00:04.641+00');
INSERT INTO public.seen_messages VALUES ('3RHmmZQvNzJWgAaHWd9cTHKh-_EDY1vGfQ3Y0CBIxMg', '2027-01-06 14:00:04.746+00');
INSERT INTO public.seen_messages VALUES ('ZcwhTU-Koi4P-CxJ6pbj8EfZ_VB6epsara4fTG-S-z0', '2027-01-07 15:05:05.229+00');
INSERT INTO public.seen_messages VALUES ('Jlneprp6xDBCupX-Inzi4gWbWVUhHac_Tg0C3wFsMUk', '2027-01-07 15:05:05.297+00');
INSERT INTO public.send_pace VALUES ('100200300400500', 1799334305552.889, 1799334305666.7778, 0);
INSERT INTO public.sessions VALUES ('55d0da79-c2de-4f0d-a04c-663101dff90a', '338a4923-dfec-4930-b35f-f7200b2676d9', '1f766f5488f9b18d074b157008357dbb46d4b29838737b28063fddd21a714540', '2027-01-07 15:05:05.44+00');
INSERT INTO public.sessions VALUES ('0df9bb81-1a63-469a-8b9b-c68a76e2a7bb', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '3b1c72ea42a1c9511bcd129f6b88095b288767b4f061ab6490f1da17ad196f47', '2027-01-07 15:05:05.573+00');
INSERT INTO public.timers VALUES ('upkeep', 'all', '2027-01-07 16:00:04.954+00');
INSERT INTO public.timers VALUES ('practices', '338a4923-dfec-4930-b35f-f7200b2676d9', '2027-01-07 15:09:40.896+00');
INSERT INTO public.timers VALUES ('turns', '2e843b6f-c632-4fe8-825b-3012096ae053', '2027-01-08 15:05:05.229+00');
INSERT INTO public.timers VALUES ('receipts', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 15:20:05.351+00');
INSERT INTO public.timers VALUES ('alerts', '338a4923-dfec-4930-b35f-f7200b2676d9', '2027-01-07 15:05:07.964+00');
INSERT INTO public.timers VALUES ('practices', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 15:08:43.939+00');
INSERT INTO public.timers VALUES ('alerts', '8bbeb376-8f48-43bc-8a70-31f70bf4eb64', '2027-01-07 15:05:08.13+00');
SELECT pg_catalog.setval('public.alerts_id_seq', 6, true);
SELECT pg_catalog.setval('public.calendar_tasks_id_seq', 2, true);
SELECT pg_catalog.setval('public.inbound_seq_seq', 22, true);
SELECT pg_catalog.setval('public.marketing_consents_id_seq', 1, true);
SELECT pg_catalog.setval('public.messages_seq_seq', 45, true);
SELECT pg_catalog.setval('public.outbox_seq_seq', 25, true);
SELECT pg_catalog.setval('public.reminders_id_seq', 8, true);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_never_overlap EXCLUDE USING gist (professional_id WITH =, tstzrange(start_at, end_at) WITH &&, COALESCE(moves_id, id) WITH <>) WHERE (((status = ANY (ARRAY['held'::text, 'booked'::text, 'confirmed'::text, 'moved'::text])) AND (NOT set_in_calendar)));
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.availability
    ADD CONSTRAINT availability_pkey PRIMARY KEY (professional_id);
ALTER TABLE ONLY public.calendar_connections
    ADD CONSTRAINT calendar_connections_pkey PRIMARY KEY (professional_id);
ALTER TABLE ONLY public.calendar_tasks
    ADD CONSTRAINT calendar_tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_patient_id_key UNIQUE (patient_id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_pkey PRIMARY KEY (professional_id);
ALTER TABLE ONLY public.erasures
    ADD CONSTRAINT erasures_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.inbound
    ADD CONSTRAINT inbound_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.marketing_consents
    ADD CONSTRAINT marketing_consents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.one_time_tokens
    ADD CONSTRAINT one_time_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_person_id_professional_id_key UNIQUE (person_id, professional_id);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT persons_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT persons_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.persons
    ADD CONSTRAINT persons_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY public.professionals
    ADD CONSTRAINT professionals_google_sub_key UNIQUE (google_sub);
ALTER TABLE ONLY public.professionals
    ADD CONSTRAINT professionals_link_code_key UNIQUE (link_code);
ALTER TABLE ONLY public.professionals
    ADD CONSTRAINT professionals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.seen_messages
    ADD CONSTRAINT seen_messages_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.send_pace
    ADD CONSTRAINT send_pace_pkey PRIMARY KEY (phone_number_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.timers
    ADD CONSTRAINT timers_pkey PRIMARY KEY (queue, key);
CREATE INDEX alerts_by_professional ON public.alerts USING btree (professional_id, id);
CREATE INDEX appointments_by_end ON public.appointments USING btree (professional_id, end_at);
CREATE INDEX appointments_by_event ON public.appointments USING btree (calendar_event_id);
CREATE INDEX appointments_by_patient ON public.appointments USING btree (patient_id, start_at);
CREATE UNIQUE INDEX appointments_by_request ON public.appointments USING btree (professional_id, request_key);
CREATE INDEX appointments_by_start ON public.appointments USING btree (professional_id, start_at, id);
CREATE INDEX appointments_held ON public.appointments USING btree (professional_id) WHERE (status = 'held'::text);
CREATE UNIQUE INDEX appointments_one_move ON public.appointments USING btree (moves_id) WHERE (moves_id IS NOT NULL);
CREATE INDEX appointments_to_notify ON public.appointments USING btree (professional_id, notice_due_at) WHERE (notice_due_at IS NOT NULL);
CREATE INDEX calendar_connections_by_sub ON public.calendar_connections USING btree (google_sub);
CREATE INDEX calendar_tasks_by_professional ON public.calendar_tasks USING btree (professional_id, id);
CREATE INDEX conversations_by_recency ON public.conversations USING btree (professional_id, last_message_at, id);
CREATE INDEX conversations_needing_attention ON public.conversations USING btree (professional_id) WHERE ((handoff_reason IS NOT NULL) OR flagged);
CREATE INDEX devices_by_professional ON public.devices USING btree (professional_id);
CREATE INDEX devices_by_session ON public.devices USING btree (session_id);
CREATE INDEX inbound_by_person ON public.inbound USING btree (person_id);
CREATE INDEX marketing_consents_by_address ON public.marketing_consents USING btree (email_sha256, id);
CREATE INDEX marketing_consents_by_professional ON public.marketing_consents USING btree (professional_id, id);
CREATE UNIQUE INDEX messages_by_client_id ON public.messages USING btree (conversation_id, client_id) WHERE (client_id IS NOT NULL);
CREATE INDEX messages_by_wa_id ON public.messages USING btree (wa_message_id) WHERE (wa_message_id IS NOT NULL);
CREATE INDEX messages_in_order ON public.messages USING btree (conversation_id, seq);
CREATE INDEX one_time_tokens_by_professional ON public.one_time_tokens USING btree (professional_id);
CREATE INDEX outbox_by_appointment ON public.outbox USING btree (appointment_id) WHERE (appointment_id IS NOT NULL);
CREATE INDEX outbox_by_conversation ON public.outbox USING btree (conversation_id);
CREATE INDEX outbox_by_person ON public.outbox USING btree (person_id);
CREATE INDEX outbox_by_professional ON public.outbox USING btree (professional_id);
CREATE INDEX patients_by_name ON public.patients USING btree (professional_id, search_name, id);
CREATE INDEX patients_without_consent ON public.patients USING btree (created_at) WHERE (consent_at IS NULL);
CREATE UNIQUE INDEX professionals_email ON public.professionals USING btree (email);
CREATE INDEX push_tickets_by_device ON public.push_tickets USING btree (device_token);
CREATE INDEX push_tickets_by_professional ON public.push_tickets USING btree (professional_id, sent_at);
CREATE INDEX reminders_by_appointment ON public.reminders USING btree (appointment_id);
CREATE INDEX reminders_by_message ON public.reminders USING btree (message_id) WHERE (message_id IS NOT NULL);
CREATE INDEX reminders_waiting ON public.reminders USING btree (professional_id, send_at) WHERE ((status = 'pending'::text) AND (message_id IS NULL));
CREATE INDEX seen_messages_by_age ON public.seen_messages USING btree (seen_at);
CREATE INDEX sessions_by_professional ON public.sessions USING btree (professional_id);
CREATE INDEX timers_due ON public.timers USING btree (queue, due_at);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.marketing_consents FOR EACH ROW EXECUTE FUNCTION public.keep_consent_record();
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON public.marketing_consents FOR EACH STATEMENT EXECUTE FUNCTION public.keep_consent_record();
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_only_device_fkey FOREIGN KEY (only_device) REFERENCES public.devices(token) ON DELETE CASCADE;
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_moves_id_fkey FOREIGN KEY (moves_id) REFERENCES public.appointments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.availability
    ADD CONSTRAINT availability_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.calendar_connections
    ADD CONSTRAINT calendar_connections_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.calendar_tasks
    ADD CONSTRAINT calendar_tasks_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.inbound
    ADD CONSTRAINT inbound_person_id_fkey FOREIGN KEY (person_id) REFERENCES public.persons(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.inbound
    ADD CONSTRAINT inbound_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.marketing_consents
    ADD CONSTRAINT marketing_consents_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.one_time_tokens
    ADD CONSTRAINT one_time_tokens_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_person_id_fkey FOREIGN KEY (person_id) REFERENCES public.persons(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_person_id_fkey FOREIGN KEY (person_id) REFERENCES public.persons(id);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_device_token_fkey FOREIGN KEY (device_token) REFERENCES public.devices(token) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_professional_id_fkey FOREIGN KEY (professional_id) REFERENCES public.professionals(id) ON DELETE CASCADE;
