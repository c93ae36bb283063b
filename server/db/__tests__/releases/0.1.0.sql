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
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (4, '1af06208-05c7-41f4-8c67-88b01f894a94', 'calendar_expired', NULL, NULL, 'ExponentPushToken[phone-2]', 1, '2027-01-07 15:05:06.228+00', '2027-01-07 15:05:03.751+00');
INSERT INTO public.alerts OVERRIDING SYSTEM VALUE VALUES (6, 'bbab7b6f-7144-4e0b-893e-ba375c327320', 'delivery_failed', 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'b30cb346-b425-45d0-8326-b057cdc65ed1', 'ExponentPushToken[phone-1]', 1, '2027-01-07 15:05:06.08+00', '2027-01-07 15:05:03.822+00');
INSERT INTO public.appointments VALUES ('8a164884-551b-444d-a4ca-320c61644a90', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '8bf93fd1-9ab6-4d29-aa2c-fbbd27a2439c', '2027-01-07 18:00:00+00', '2027-01-07 18:50:00+00', 'in_person', 'booked', 'assistant', '2727f28f198f4dcc8cf1279bea62f981', '10187619015917730511', 'cc3d68e2-4a7d-4610-9c84-011da342543b 1799344800000', NULL, false, 1, NULL, NULL, NULL, '2027-01-06 14:00:02.31+00');
INSERT INTO public.appointments VALUES ('f02bb72c-bb7b-4190-a42f-3de317db734e', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '8bf93fd1-9ab6-4d29-aa2c-fbbd27a2439c', '2027-01-11 15:00:00+00', '2027-01-11 15:50:00+00', 'in_person', 'booked', 'assistant', '45e5ee0154d041aea39cbbde3ea04c7f', '10187619015917730511', 'e5c5238a-ec99-40d9-9d6c-a8e944c9be9c 1799679600000', NULL, false, 1, NULL, NULL, NULL, '2027-01-06 14:00:02.524+00');
INSERT INTO public.appointments VALUES ('91633c6e-9061-4831-a023-5c95f070beaa', '1af06208-05c7-41f4-8c67-88b01f894a94', 'b128a9d1-5b8c-4631-9be4-18800f536fe1', '2027-01-13 15:00:00+00', '2027-01-13 15:50:00+00', 'in_person', 'cancelled', 'assistant', '35abd85714f24c4098f593d79c074e92', '11851802980453279496', '10bb55f1-1d01-47f5-9090-4faa67d25a00 1799852400000', NULL, false, 2, NULL, NULL, NULL, '2027-01-07 15:05:03.708+00');
INSERT INTO public.appointments VALUES ('b30cb346-b425-45d0-8326-b057cdc65ed1', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '1bb0454f-4db6-42c4-919f-454f40382747', '2027-01-12 15:00:00+00', '2027-01-12 15:50:00+00', 'in_person', 'cancelled', 'assistant', '121b2bbb10b541be882e06cc577e8816', '10187619015917730511', '097fcdf9-b61c-4d4e-b93a-9052007fb842 1799766000000', NULL, false, 2, NULL, NULL, NULL, '2027-01-07 15:05:03.794+00');
INSERT INTO public.attempts VALUES ('Uk1ssxpzwWZo0k0a3yi1Ac65ro1tUQVDGM6aEc5Xhuk', 1, '2027-01-07 15:06:03.837+00');
INSERT INTO public.attempts VALUES ('t43X0sxg7dDmcRPjTs3-2CSmmq4lIcUOtjssARVxhsw', 1, '2027-01-07 15:20:03.841+00');
INSERT INTO public.availability VALUES ('bbab7b6f-7144-4e0b-893e-ba375c327320', '[{"end": "14:00", "start": "09:00", "weekday": 1}, {"end": "20:00", "start": "16:00", "weekday": 1}, {"end": "14:00", "start": "09:00", "weekday": 2}, {"end": "20:00", "start": "16:00", "weekday": 2}, {"end": "14:00", "start": "09:00", "weekday": 3}, {"end": "20:00", "start": "16:00", "weekday": 3}, {"end": "14:00", "start": "09:00", "weekday": 4}, {"end": "20:00", "start": "16:00", "weekday": 4}, {"end": "14:00", "start": "09:00", "weekday": 5}, {"end": "20:00", "start": "16:00", "weekday": 5}]', 50, 10, 2, 30);
INSERT INTO public.availability VALUES ('1af06208-05c7-41f4-8c67-88b01f894a94', '[{"end": "14:00", "start": "09:00", "weekday": 1}, {"end": "20:00", "start": "16:00", "weekday": 1}, {"end": "14:00", "start": "09:00", "weekday": 2}, {"end": "20:00", "start": "16:00", "weekday": 2}, {"end": "14:00", "start": "09:00", "weekday": 3}, {"end": "20:00", "start": "16:00", "weekday": 3}, {"end": "14:00", "start": "09:00", "weekday": 4}, {"end": "20:00", "start": "16:00", "weekday": 4}, {"end": "14:00", "start": "09:00", "weekday": 5}, {"end": "20:00", "start": "16:00", "weekday": 5}]', 50, 10, 2, 30);
INSERT INTO public.calendar_connections VALUES ('bbab7b6f-7144-4e0b-893e-ba375c327320', 'primary', 'connected', '10187619015917730511', 'agenda1@example.com', 'BmnBQe_a-oyturTe.uFwvfSjXQKmOze3vdNDaTA.eKOez3PqalrELnaYdUsGdjUP9Ryvu6Hjy7-gCwyn0Vq_Ja1kYZu3', 'eyJhY2NvdW50IjoiYWdlbmRhMUBleGFtcGxlLmNvbSIsInN5bmNFcmEiOjAsInZlcnNpb24iOjN9', '2027-01-07 15:05:03.554+00', '2027-01-07 15:09:22.035+00', NULL);
INSERT INTO public.calendar_connections VALUES ('1af06208-05c7-41f4-8c67-88b01f894a94', 'primary', 'expired', '11851802980453279496', 'agenda2@example.com', 'w_CveVNwxSXItQ7G.EJf33KOkJpcNsxM9sdy2oQ.KhlLjW291NvzqY3daJtsYP5a1ELETCGCrM4PkYTeDo-m9rSV9BsX', 'eyJhY2NvdW50IjoiYWdlbmRhMkBleGFtcGxlLmNvbSIsInN5bmNFcmEiOjAsInZlcnNpb24iOjF9', '2027-01-07 15:05:03.556+00', '2027-01-07 15:08:32.637+00', NULL);
INSERT INTO public.calendar_tasks OVERRIDING SYSTEM VALUE VALUES (1, '1af06208-05c7-41f4-8c67-88b01f894a94', '11851802980453279496', '35abd85714f24c4098f593d79c074e92', 'delete', '2027-01-07 15:05:15.232+00', 1);
INSERT INTO public.conversations VALUES ('78d1ad9e-7209-484b-b365-529a0be4ef03', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '8bf93fd1-9ab6-4d29-aa2c-fbbd27a2439c', '100200300400500', NULL, false, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244002456, "namedIn": null, "offered": null, "noticeAt": 1799244002016, "question": null, "cancelled": null}', '2027-01-07 15:00:03.413+00', '2027-01-06 14:00:02.524+00', '2027-01-07 15:00:03.413+00');
INSERT INTO public.conversations VALUES ('d4d525a2-f97f-445b-bfee-39d1543432b4', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '1bb0454f-4db6-42c4-919f-454f40382747', '100200300400500', 'requested', true, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244003148, "namedIn": null, "offered": null, "noticeAt": 1799244002950, "question": null, "cancelled": null}', '2027-01-07 15:05:03.794+00', '2027-01-07 15:05:03.638+00', '2027-01-07 15:05:03.794+00');
INSERT INTO public.conversations VALUES ('86bcdf2f-554b-4e08-92ce-eee2f9e529e5', '1af06208-05c7-41f4-8c67-88b01f894a94', 'b128a9d1-5b8c-4631-9be4-18800f536fe1', '100200300400500', NULL, false, '{"goal": null, "about": null, "asked": null, "misses": 0, "askedAt": 1799244002785, "namedIn": null, "offered": null, "noticeAt": 1799244002597, "question": null, "cancelled": null}', '2027-01-07 15:05:03.708+00', '2027-01-06 14:00:02.868+00', '2027-01-07 15:05:03.708+00');
INSERT INTO public.devices VALUES ('ExponentPushToken[phone-1]', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '372186d7-5014-47f6-ac06-d7820a921366', '2027-01-06 14:00:00.697+00');
INSERT INTO public.devices VALUES ('ExponentPushToken[phone-2]', '1af06208-05c7-41f4-8c67-88b01f894a94', '73f04e6f-a938-4b57-b0c2-8ad0169b664f', '2027-01-06 14:00:01.349+00');
INSERT INTO public.entitlements VALUES ('bbab7b6f-7144-4e0b-893e-ba375c327320', 'yearly', '2028-01-06 14:00:01.249+00', NULL);
INSERT INTO public.entitlements VALUES ('1af06208-05c7-41f4-8c67-88b01f894a94', 'monthly', '2027-01-20 14:00:01.48+00', '2027-01-20 14:00:01.48+00');
INSERT INTO public.erasures VALUES ('29860762-80e9-4814-9945-409b40038cf2', 'tRDFaHnbhIGqUq-U5oZPuznd6WLqJUg_FSWfO_nrmwg', '2027-01-06 14:00:01.85+00', '2027-01-06 14:00:01.993+00');
INSERT INTO public.inbound OVERRIDING SYSTEM VALUE VALUES ('566c751f-8b4e-417c-b46c-46b7df926569', 21, '0c3d1bb3-91dc-4a20-81c4-898296a34ebe', 'wamid.NTIxNTUwMDAwMDAwMyA4YjRjLTdhMjYyMGZkMzMwYQ==', 'text', 'hola', NULL, NULL, '2027-01-07 15:05:03+00', '2027-01-07 15:05:03.574+00', true, NULL, 0);
INSERT INTO public.installation VALUES (true, 'sandbox');
INSERT INTO public.kysely_migration VALUES ('001-installation', '2027-01-06T08:18:32.622Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-06T08:18:32.663Z');
INSERT INTO public.kysely_migration VALUES ('003-conversations', '2027-01-06T08:18:32.718Z');
INSERT INTO public.kysely_migration VALUES ('004-scheduling', '2027-01-06T08:18:32.786Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.marketing_consents OVERRIDING SYSTEM VALUE VALUES (1, 'bbab7b6f-7144-4e0b-893e-ba375c327320', 'profesional1@example.com', '4906a60effe15c8f3754343129a37c3b3bc21da62634d6bbd75ab46fc1069ea1', true, 'settings', '2027-01', '2027-01-06 14:00:01.511+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('c0eda959-2991-42ea-8ba6-15c04b68f2de', 12, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', '*Psic. Ana Torres*
Gracias, María Muñoz.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBhZTAxLWE5NmZhYTJmYjVmZA==', 'delivered', NULL, '2027-01-06 14:00:02.152+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('17c4dba8-c852-4cd3-a562-17dca1705cb2', 13, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'el jueves en la tarde NE5RUA5G', 'wamid.NTIxNTUwMDAwMDAwMyBhZWJiLTE0MmRmZDM2NTMwYg==', NULL, NULL, '2027-01-06 14:00:02.192+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('9a324c2f-f6ac-4d5c-9a69-e533808080e3', 7, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'Hola, quiero agendar una cita. Código: NE5RUA5G', 'wamid.NTIxNTUwMDAwMDAwMyBhMjI5LTk1MWY2OTkxZTEzZg==', NULL, NULL, '2027-01-06 14:00:02.005+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('383ee0b4-3d25-476a-a349-03555aafe843', 8, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', 'Hola, soy el asistente automático de Psic. Ana Torres. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/NE5RUA5G

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwMyBhMTJjLTBhMDFmNzA1MzBhMw==', 'delivered', NULL, '2027-01-06 14:00:02.021+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('3c265897-cbb8-4a74-ac51-19ef22804d5e', 9, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwMyBiMGM3LWU3ODIxOWFiYjJiMw==', NULL, NULL, '2027-01-06 14:00:02.072+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('baff15d4-0ce5-401b-8c5c-5ef8ba6da71e', 10, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', '*Psic. Ana Torres*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwMyBiZWY4LWIwODQwMzEwY2QyOQ==', 'delivered', NULL, '2027-01-06 14:00:02.086+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('c673c1f7-b042-40d4-8689-94c67b9b3580', 11, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'María Muñoz', 'wamid.NTIxNTUwMDAwMDAwMyBiMmZmLTk2NTZmYzM3Yzk4NQ==', NULL, NULL, '2027-01-06 14:00:02.135+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('064fd737-b1b4-4058-96b2-309d94dd32d9', 14, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', '*Psic. Ana Torres*
Tengo libre:
1. Jueves 7 de enero, 12:00 p.m.
2. Jueves 7 de enero, 1:00 p.m.
3. Jueves 7 de enero, 4:00 p.m.
4. Jueves 7 de enero, 5:00 p.m.
5. Jueves 7 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBhM2FmLWE1MDdhNTQ0YjFkNA==', 'delivered', NULL, '2027-01-06 14:00:02.225+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('cc3d68e2-4a7d-4610-9c84-011da342543b', 15, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'Jue 7, 12:00 p.m.', 'wamid.NTIxNTUwMDAwMDAwMyA5OGE2LWFkYWNjY2RjODZjNA==', NULL, NULL, '2027-01-06 14:00:02.278+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('e425b407-b32a-4561-a6ba-862b88c3e63c', 16, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el jueves 7 de enero a las 12:00 p.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA4YzM5LWNjZjAyMTgwYzE0Ng==', 'delivered', NULL, '2027-01-06 14:00:02.31+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('b7ceaca2-2fd1-4b90-be31-b6bc5d8b267e', 17, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'quiero una cita el lunes NE5RUA5G', 'wamid.NTIxNTUwMDAwMDAwMyBhZDM2LTVkYmIyZGMyNjRjZA==', NULL, NULL, '2027-01-06 14:00:02.427+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('061ceeaa-9715-45ca-85ed-b577a95d959f', 18, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', '*Psic. Ana Torres*
Ya tienes cita el jueves 7 de enero a las 12:00 p.m. Esta sería otra más, a nombre de María Muñoz.

Tengo libre:
1. Lunes 11 de enero, 9:00 a.m.
2. Lunes 11 de enero, 11:00 a.m.
3. Lunes 11 de enero, 1:00 p.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Lunes 11 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBiY2RkLTkyM2NkODRhN2NmZg==', 'delivered', NULL, '2027-01-06 14:00:02.456+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('e5c5238a-ec99-40d9-9d6c-a8e944c9be9c', 19, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'patient', 'text', 'Lun 11, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwMyA5Y2RiLWJmYjU4NDg5NTMwNA==', NULL, NULL, '2027-01-06 14:00:02.503+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('ccb399f8-9878-46f7-a78f-b6792ca8c881', 20, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el lunes 11 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA4Y2NlLTg5NWZhMWRlZGRmMA==', 'delivered', NULL, '2027-01-06 14:00:02.524+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('083df644-062c-4b95-b3ea-497bc2276b5a', 21, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'patient', 'text', 'Hola, quiero agendar una cita. Código: 2G7ZKFRT', 'wamid.NTIxNTUwMDAwMDAwMyBiYjg1LTQ3MWIyZTQ2YjJiMQ==', NULL, NULL, '2027-01-06 14:00:02.583+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('2b90951f-b169-48ae-b595-2eeea62d8e75', 22, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', 'Hola, soy el asistente automático de Nut. Eva Ríos. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/2G7ZKFRT

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwMyBiNjFiLTgwMjJkMThjYzEwZA==', 'delivered', NULL, '2027-01-06 14:00:02.603+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('80b33096-6db3-4bab-9ada-062899d90651', 23, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwMyA5ZWE5LTBhZmViYmEwYmRkMg==', NULL, NULL, '2027-01-06 14:00:02.651+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('849b46fc-1c50-4d4d-81ed-67fc5080f2d9', 24, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', '*Nut. Eva Ríos*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwMyA5NDI0LWQ1Mzg5Mzg5Y2ZkYw==', 'delivered', NULL, '2027-01-06 14:00:02.664+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('77e37a90-1e4f-462c-b0bc-e81182a18bb4', 25, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'patient', 'text', 'María Muñoz', 'wamid.NTIxNTUwMDAwMDAwMyBiOTYxLTE4OGQxZGNiZGVlZg==', NULL, NULL, '2027-01-06 14:00:02.701+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1074f740-ff36-43cd-9bda-85d18054b05a', 26, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', '*Nut. Eva Ríos*
Gracias, María Muñoz.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyBhNWIzLTJmNGFhMjM5ZjE2Ng==', 'delivered', NULL, '2027-01-06 14:00:02.716+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('80003e0e-cf65-487d-b7ab-b66a85ae6bd5', 27, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'patient', 'text', 'el miércoles 2G7ZKFRT', 'wamid.NTIxNTUwMDAwMDAwMyBhODM1LTM5NjNhMzVmOWYyNA==', NULL, NULL, '2027-01-06 14:00:02.757+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('d140e7ba-0d62-4e1f-a4e3-53a9a82054fe', 28, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', '*Nut. Eva Ríos*
Tengo libre:
1. Miércoles 13 de enero, 9:00 a.m.
2. Miércoles 13 de enero, 11:00 a.m.
3. Miércoles 13 de enero, 1:00 p.m.
4. Miércoles 13 de enero, 4:00 p.m.
5. Miércoles 13 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwMyA5YTc2LTc3NDdjNTk4N2M0OA==', 'delivered', NULL, '2027-01-06 14:00:02.785+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('10bb55f1-1d01-47f5-9090-4faa67d25a00', 29, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'patient', 'text', 'Mié 13, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwMyBiMzEzLTEyZDBhMzk5ZWYyMg==', NULL, NULL, '2027-01-06 14:00:02.837+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('34c05cfc-2f38-4728-9c75-5cff2b35c84b', 30, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', 'Tu cita con Nut. Eva Ríos quedó agendada para el miércoles 13 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA4YTVlLTY5NDE2N2Y2Y2U3ZA==', 'delivered', NULL, '2027-01-06 14:00:02.868+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('29388fe7-a1d6-4425-9a67-f82cd04d5c41', 31, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'Hola, quiero agendar una cita. Código: NE5RUA5G', 'wamid.NTIxNTUwMDAwMDAwNCA4OWUwLTBiYjcyMzE1NTg3Ng==', NULL, NULL, '2027-01-06 14:00:02.941+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('058054aa-d332-4ca2-8944-19518bbb4b76', 32, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', 'Hola, soy el asistente automático de Psic. Ana Torres. Te ayudo a agendar, cambiar o cancelar tu cita a cualquier hora.

*Aviso de privacidad.* El consultorio, con domicilio en Av. Reforma 10, CDMX, usará tu nombre, teléfono, citas y mensajes (pueden revelar datos sensibles de salud) solo para agendar y enviarte recordatorios por WhatsApp. Escribe BAJA para no recibirlos o MIS DATOS para tus derechos ARCO. Aviso completo: http://127.0.0.1:4000/aviso/NE5RUA5G

¿Aceptas?', 'wamid.NTIxNTUwMDAwMDAwNCBhNGM1LTM1OGZjYmUwMGMyMg==', 'delivered', NULL, '2027-01-06 14:00:02.953+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('09487bb7-5dd9-449b-9d32-206c19a2249c', 35, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'Seán O''Brien', 'wamid.NTIxNTUwMDAwMDAwNCA4ODZjLWU2N2EzMjkwM2YxMg==', NULL, NULL, '2027-01-06 14:00:03.039+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('236b01a8-d5f5-4d63-8dff-ad1525ad2826', 36, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', '*Psic. Ana Torres*
Gracias, Seán O''Brien.

Tengo libre:
1. Miércoles 6 de enero, 11:00 a.m.
2. Jueves 7 de enero, 4:00 p.m.
3. Viernes 8 de enero, 9:00 a.m.
4. Lunes 11 de enero, 4:00 p.m.
5. Martes 12 de enero, 9:00 a.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwNCA5MDcyLWY3Mzg4NTdiMzQ1ZQ==', 'delivered', NULL, '2027-01-06 14:00:03.06+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('097fcdf9-b61c-4d4e-b93a-9052007fb842', 39, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'Mar 12, 9:00 a.m.', 'wamid.NTIxNTUwMDAwMDAwNCBiMjJkLTEyMDliNDk1M2NkNg==', NULL, NULL, '2027-01-06 14:00:03.186+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('05a9d1cf-3516-4f36-aac7-a37a6b0bc3e5', 40, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', 'Tu cita con Psic. Ana Torres quedó agendada para el martes 12 de enero a las 9:00 a.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

Si no puedes asistir, cámbiala o cancélala aquí.', 'wamid.NTIxNTUwMDAwMDAwNCBhNGZmLTM0MDNjMTE2NjBhNw==', 'delivered', NULL, '2027-01-06 14:00:03.21+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('e9bd05ec-383e-4f20-b318-5d36b352740c', 33, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'Acepto', 'wamid.NTIxNTUwMDAwMDAwNCBiOGY3LWYyNDRlZDhjYjIzYw==', NULL, NULL, '2027-01-06 14:00:02.992+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1c04d07e-44fb-4488-a7be-7c1e4b593019', 34, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', '*Psic. Ana Torres*
¿A nombre de quién agendo? Escribe el nombre y apellido.', 'wamid.NTIxNTUwMDAwMDAwNCA5NzdmLTFlOWMwMzk4ZGZhZA==', 'delivered', NULL, '2027-01-06 14:00:03.004+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('8a9e4a8a-cd54-4012-b7fd-ffa80e0b321d', 37, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'el martes NE5RUA5G', 'wamid.NTIxNTUwMDAwMDAwNCA5NTQ1LWNhYTllNGQ5NTkxMQ==', NULL, NULL, '2027-01-06 14:00:03.122+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('fec4c032-1824-4227-9ffe-fd6bf32a7ad4', 38, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', '*Psic. Ana Torres*
Tengo libre:
1. Martes 12 de enero, 9:00 a.m.
2. Martes 12 de enero, 11:00 a.m.
3. Martes 12 de enero, 1:00 p.m.
4. Martes 12 de enero, 4:00 p.m.
5. Martes 12 de enero, 7:00 p.m.

Elige uno o escribe su número. Si ninguno te queda, dime qué día u hora prefieres.', 'wamid.NTIxNTUwMDAwMDAwNCA4OTMwLWJkZTI5MWM1MDZjMA==', 'delivered', NULL, '2027-01-06 14:00:03.148+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('2e96cc08-87ba-4c5b-b32a-e5a2d0fc4a55', 41, '78d1ad9e-7209-484b-b365-529a0be4ef03', 'assistant', 'text', 'Te recordamos tu cita con Psic. Ana Torres el jueves 7 de enero a las 12:00 p.m.
Modalidad: presencial, en Av. Reforma 10, CDMX

¿Nos confirmas tu asistencia? Toca un botón, o responde CONFIRMO o CANCELAR.', 'wamid.NTIxNTUwMDAwMDAwMyA5ZTY1LWY0NjcyZTJmMDZkMw==', 'delivered', NULL, '2027-01-07 15:00:03.413+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('11ea3b90-1e8d-4399-950a-5d6b6c149776', 42, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'patient', 'text', 'quiero hablar con una persona', 'wamid.NTIxNTUwMDAwMDAwNCBiMDYxLWUxOGI4MTk1YzZmMg==', NULL, NULL, '2027-01-07 15:05:03.624+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('0db7564a-d8ad-4393-8af2-2e52c601cc15', 43, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', 'Ya le avisé a Psic. Ana Torres, quien te responderá por aquí en cuanto pueda.', 'wamid.NTIxNTUwMDAwMDAwNCA5ODMxLWVhMDI5MWFjYTVlYg==', 'delivered', NULL, '2027-01-07 15:05:03.638+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('1fb246e4-3fcf-4966-8d2b-8eac7c78a9d4', 44, '86bcdf2f-554b-4e08-92ce-eee2f9e529e5', 'assistant', 'text', 'Tu cita con Nut. Eva Ríos del miércoles 13 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.', 'wamid.NTIxNTUwMDAwMDAwMyA5YWM3LWM3Mjk1MGZmNmQ1OA==', 'delivered', NULL, '2027-01-07 15:05:03.708+00');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('f427c62f-881b-469b-b60a-527641b38fec', 45, 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'assistant', 'text', 'Tu cita con Psic. Ana Torres del martes 12 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.', NULL, 'failed', NULL, '2027-01-07 15:05:03.794+00');
INSERT INTO public.one_time_tokens VALUES ('420881f6ef440c0bfaa6f803862559eb8f62e94fe8ae6345279869d333f0d1d5', 'calendar_consent', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 15:35:03.828+00');
INSERT INTO public.outbox OVERRIDING SYSTEM VALUE VALUES ('f427c62f-881b-469b-b60a-527641b38fec', 25, '95746aaf-09cc-40ef-a209-763d28d3a8fe', 'bbab7b6f-7144-4e0b-893e-ba375c327320', 'd4d525a2-f97f-445b-bfee-39d1543432b4', 'b30cb346-b425-45d0-8326-b057cdc65ed1', 'notice', '{"text": "Tu cita con Psic. Ana Torres del martes 12 de enero a las 9:00 a.m. fue cancelada. Si necesitas otro horario, puedes pedirlo aquí.", "options": [{"id": "NE5RUA5G:book:b30cb346-b425-45d0-8326-b057cdc65ed1:1799766000000", "title": "Agendar cita"}], "asTemplate": {"values": {"when": "martes 12 de enero a las 9:00 a.m.", "place": "presencial, en Av. Reforma 10, CDMX", "practice": "Psic. Ana Torres"}, "payloads": ["NE5RUA5G:book:b30cb346-b425-45d0-8326-b057cdc65ed1:1799766000000"], "template": "cancelled"}}', 'failed', 1, 0, false, false, '2027-01-07 15:07:03.814+00', NULL, '2027-01-07 15:05:03.794+00');
INSERT INTO public.patients VALUES ('8bf93fd1-9ab6-4d29-aa2c-fbbd27a2439c', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '0c3d1bb3-91dc-4a20-81c4-898296a34ebe', 'María Muñoz', 'maria munoz', '2027-01-06 14:00:02.086+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/NE5RUA5G", "acceptedWith": {"text": "Acepto", "messageId": "3c265897-cbb8-4a74-ac51-19ef22804d5e", "waMessageId": "wamid.NTIxNTUwMDAwMDAwMyBiMGM3LWU3ODIxOWFiYjJiMw=="}, "noticeSentAt": "2027-01-06T14:00:02.016Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:02.021+00');
INSERT INTO public.patients VALUES ('b128a9d1-5b8c-4631-9be4-18800f536fe1', '1af06208-05c7-41f4-8c67-88b01f894a94', '0c3d1bb3-91dc-4a20-81c4-898296a34ebe', 'María Muñoz', 'maria munoz', '2027-01-06 14:00:02.664+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/2G7ZKFRT", "acceptedWith": {"text": "Acepto", "messageId": "80b33096-6db3-4bab-9ada-062899d90651", "waMessageId": "wamid.NTIxNTUwMDAwMDAwMyA5ZWE5LTBhZmViYmEwYmRkMg=="}, "noticeSentAt": "2027-01-06T14:00:02.597Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:02.603+00');
INSERT INTO public.patients VALUES ('1bb0454f-4db6-42c4-919f-454f40382747', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '95746aaf-09cc-40ef-a209-763d28d3a8fe', 'Seán O''Brien', 'sean o''brien', '2027-01-06 14:00:03.004+00', '{"noticeUrl": "http://127.0.0.1:4000/aviso/NE5RUA5G", "acceptedWith": {"text": "Acepto", "messageId": "e9bd05ec-383e-4f20-b318-5d36b352740c", "waMessageId": "wamid.NTIxNTUwMDAwMDAwNCBiOGY3LWYyNDRlZDhjYjIzYw=="}, "noticeSentAt": "2027-01-06T14:00:02.950Z", "noticeVersion": "2027-01"}', false, false, '2027-01-06 14:00:02.953+00');
INSERT INTO public.persons VALUES ('0c3d1bb3-91dc-4a20-81c4-898296a34ebe', '+525500000003', '5215500000003', 'MX.14080254981890509711', '100200300400500', '2027-01-07 15:05:03+00', '2027-01-07 15:05:15.591+00');
INSERT INTO public.persons VALUES ('95746aaf-09cc-40ef-a209-763d28d3a8fe', '+525500000004', '5215500000004', 'MX.9529990203086540784', '100200300400500', '2027-01-07 15:05:03+00', '2027-01-07 15:05:15.638+00');
INSERT INTO public.professionals VALUES ('1af06208-05c7-41f4-8c67-88b01f894a94', 'profesional2@example.com', false, '$argon2id$v=19$m=19456,t=2,p=1$41D2l6CD+0GA0fo1/IqDtQ$atlRTE0sBPW/tBkL03wTq4if0VwGiYzqFCzzAXd4K6M', NULL, 'Nut. Eva Ríos', 'psychology', 'Av. Reforma 10, CDMX', '{in_person}', 'America/Mexico_City', NULL, NULL, NULL, '2G7ZKFRT', '{24,2}', true, false, NULL, '2027-01-06 14:00:01.336+00');
INSERT INTO public.professionals VALUES ('bbab7b6f-7144-4e0b-893e-ba375c327320', 'profesional1@example.com', false, '$argon2id$v=19$m=19456,t=2,p=1$xnglL/mzUVp2zS5cIuEdxA$3rlnJ+1Yz//pZeEkDFs/sFmr7pzgWNIgXp+nE/F7OY8', NULL, 'Psic. Ana Torres', 'psychology', 'Av. Reforma 10, CDMX', '{in_person}', 'America/Mexico_City', NULL, NULL, NULL, 'NE5RUA5G', '{24,2}', true, true, '2027-01-06 14:00:01.511+00', '2027-01-06 14:00:00.676+00');
INSERT INTO public.push_tickets VALUES ('7afafa5b-2b4d-4bfc-aeda-6626aaa08774', 'bbab7b6f-7144-4e0b-893e-ba375c327320', 'ExponentPushToken[phone-1]', '2027-01-07 15:05:03.657+00');
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (2, '8a164884-551b-444d-a4ca-320c61644a90', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 18:00:00+00', '2027-01-07 16:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (3, 'f02bb72c-bb7b-4190-a42f-3de317db734e', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-11 15:00:00+00', '2027-01-10 15:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (4, 'f02bb72c-bb7b-4190-a42f-3de317db734e', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-11 15:00:00+00', '2027-01-11 13:00:00+00', 'pending', NULL, NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (1, '8a164884-551b-444d-a4ca-320c61644a90', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 18:00:00+00', '2027-01-06 18:00:00+00', 'sent', NULL, '2e96cc08-87ba-4c5b-b32a-e5a2d0fc4a55', '2027-01-07 15:00:03.499+00');
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (5, '91633c6e-9061-4831-a023-5c95f070beaa', '1af06208-05c7-41f4-8c67-88b01f894a94', '2027-01-13 15:00:00+00', '2027-01-12 15:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (6, '91633c6e-9061-4831-a023-5c95f070beaa', '1af06208-05c7-41f4-8c67-88b01f894a94', '2027-01-13 15:00:00+00', '2027-01-13 13:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (7, 'b30cb346-b425-45d0-8326-b057cdc65ed1', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-12 15:00:00+00', '2027-01-11 15:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.reminders OVERRIDING SYSTEM VALUE VALUES (8, 'b30cb346-b425-45d0-8326-b057cdc65ed1', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-12 15:00:00+00', '2027-01-12 13:00:00+00', 'skipped', 'cancelled', NULL, NULL);
INSERT INTO public.seen_messages VALUES ('yjKOMNbHM6-i9BOmaVccOSwLMWbv88saOEBH_Fmc9hM', '2027-01-06 14:00:01.533+00');
INSERT INTO public.seen_messages VALUES ('lJPw0UhReNr8-SJL1flEXLNqtO8i-9q7F-qyyDKrbBc', '2027-01-06 14:00:01.833+00');
INSERT INTO public.seen_messages VALUES ('Q2YwVqi26mcSCQR3nbhCZgQEBRBBUIQBqKdCk5Jv-gQ', '2027-01-06 14:00:01.92+00');
INSERT INTO public.seen_messages VALUES ('NmrpBJCEuOsXgq--p82ffPAHMZNPLXRDURBBsoIY71o', '2027-01-06 14:00:02.005+00');
INSERT INTO public.seen_messages VALUES ('_KmSFUjEYFlBy1u1LncPhpGIx4Bo_wMf-rdiVYjVWJM', '2027-01-06 14:00:02.072+00');
INSERT INTO public.seen_messages VALUES ('GpYLj6OGsKLaffXYhQNR0RVRNEV9ebyNUaQ-TrqLS60', '2027-01-06 14:00:02.135+00');
INSERT INTO public.seen_messages VALUES ('xckRN8rL7T5YBlA3KLxikwYvobAaZdgmlL3LbVY6e4I', '2027-01-06 14:00:02.192+00');
INSERT INTO public.seen_messages VALUES ('zWVWQJiafu2E8rHgoYQtg-zoKXszvKzID5iTWs8TUa0', '2027-01-06 14:00:02.278+00');
INSERT INTO public.seen_messages VALUES ('_HE2-yiQJNua4pxpEzfFHwaKMIqeb_jKFHeIIt7i-ZE', '2027-01-06 14:00:02.427+00');
INSERT INTO public.seen_messages VALUES ('wRZMkKJAQvNOyeBuY5Kw3ZQHQq_l_gnsXhDB3_JzDqU', '2027-01-06 14:00:02.503+00');
INSERT INTO public.seen_messages VALUES ('r-h8qeB0rivEK6ynPWLhJv6s9sgBvA61fZ3xWKiEogY', '2027-01-06 14:00:02.583+00');
INSERT INTO public.seen_messages VALUES ('p-b3b80F5bUCFCSwltCVrjXHxwZS3ITDsMIBbzku-X0', '2027-01-06 14:00:02.651+00');
INSERT INTO public.seen_messages VALUES ('ufFykomXgcqdJARFpOPh2YiGRvaAE3yRnymQfK2wSRo', '2027-01-06 14:00:02.701+00');
INSERT INTO public.seen_messages VALUES ('RT8iZdBm0wJD484ZbR9jeAasmSAVaUv6WMlb6LgzFJE', '2027-01-06 14:00:02.757+00');
INSERT INTO public.seen_messages VALUES ('R5X1kQ6u2_PrRc7m6Ogbi-QoLzDTEFX3kFd7dqYarv0', '2027-01-06 14:00:02.837+00');
INSERT INTO public.seen_messages VALUES ('v3GLiDQ7YQWyBvFR2lX7CHlWM7GpJwUmDcZomwY2LTc', '2027-01-06 14:00:02.941+00');
INSERT INTO public.seen_messages VALUES ('luAiLTOcvhJqzgRlBidLaAw1JGFv0DA5tPjdqiUBCFc', '2027-01-06 14:00:02.992+00');
INSERT INTO public.seen_messages VALUES ('Rnw0xlcUeSbQBoijUkPo-DtodRvzD2tkK6bKshvav-E', '2027-01-06 14:00:03.039+00');
INSERT INTO public.seen_messages VALUES ('-LBOQGUT960pSvCM-1p3qnEUk3ycJoDTjAMg8tak_8M', '2027-01-06 14:00:03.122+00');
INSERT INTO public.seen_messages VALUES ('-F2rD0WerVMhhQL_rijLMrGTqoayEhSG9wnC5tEhSZk', '2027-01-06 14:00:03.186+00');
INSERT INTO public.seen_messages VALUES ('JD3O0SdLpy94VYdcWB1_mz-PBAs0e1nwrplc37dPLIQ', '2027-01-07 15:05:03.574+00');
INSERT INTO public.seen_messages VALUES ('vGn0fvGT8-n6wu2GcGQMmDbRwkEINQBTa0tvwW6tIXs', '2027-01-07 15:05:03.624+00');
INSERT INTO public.send_pace VALUES ('100200300400500', 1799334303724.889, 1799334303838.7778, 0);
INSERT INTO public.sessions VALUES ('73f04e6f-a938-4b57-b0c2-8ad0169b664f', '1af06208-05c7-41f4-8c67-88b01f894a94', '5fcf9c548a360183267996379f2a684e724011fd9087da8930c682f9140381ab', '2027-01-07 15:05:03.703+00');
INSERT INTO public.sessions VALUES ('372186d7-5014-47f6-ac06-d7820a921366', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '7cf8476803e7c90d8ea6216c2cf9b0f3dff867c07c2b06bdbef490a5b5f56562', '2027-01-07 15:05:03.791+00');
INSERT INTO public.timers VALUES ('upkeep', 'all', '2027-01-07 16:00:03.322+00');
INSERT INTO public.timers VALUES ('practices', '1af06208-05c7-41f4-8c67-88b01f894a94', '2027-01-07 15:08:32.637+00');
INSERT INTO public.timers VALUES ('turns', '0c3d1bb3-91dc-4a20-81c4-898296a34ebe', '2027-01-08 15:05:03.574+00');
INSERT INTO public.timers VALUES ('receipts', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 15:20:03.657+00');
INSERT INTO public.timers VALUES ('alerts', '1af06208-05c7-41f4-8c67-88b01f894a94', '2027-01-07 15:05:06.228+00');
INSERT INTO public.timers VALUES ('practices', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 15:09:22.035+00');
INSERT INTO public.timers VALUES ('alerts', 'bbab7b6f-7144-4e0b-893e-ba375c327320', '2027-01-07 15:05:06.08+00');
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
