import { sql } from 'kysely';
import { compiledOnce } from './compiled.js';

const keepEarliest = compiledOnce(
	(_, { timers }) => sql`
		insert into timers (queue, key, due_at)
		select queue, key, min("dueAt")
		from jsonb_to_recordset(${timers}::jsonb) as wanted(queue text, key text, "dueAt" timestamptz)
		group by queue, key order by queue, key
		on conflict (queue, key) do update set due_at = least(timers.due_at, excluded.due_at)
	`,
);

/** A key keeps only its earliest timer: its handler, once woken, says when it is next needed. */
export async function setTimers(db, timers) {
	if (timers.length > 0) await keepEarliest(db, { timers: JSON.stringify(timers) });
}

/** Each queue's earliest timer, or null. */
export async function nextTimers(db, names) {
	const { rows } = await sql`
		select name, (select min(due_at) from timers where queue = name) as due_at
		from unnest(${names}::text[]) as name
	`.execute(db);
	return rows;
}

export async function takeDueKeys(db, { name, now, limit }) {
	const { rows } = await sql`
		with due as materialized (
			select key from timers where queue = ${name} and due_at <= ${now}
			order by due_at limit ${limit} for update skip locked
		)
		delete from timers where queue = ${name} and key in (select key from due) returning key
	`.execute(db);
	return rows.map((row) => row.key);
}
