export const statements = [
	`create table installation (
		only_row boolean primary key default true check (only_row),
		kind text not null check (kind in ('sandbox', 'production'))
	)`,

	// When a queue's handler next has something to do for a key, by the application's clock.
	`create table timers (
		queue text not null,
		key text not null,
		due_at timestamptz not null,
		primary key (queue, key)
	)`,
	`create index timers_due on timers (queue, due_at)`,
];
