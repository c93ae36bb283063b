/**
 * One process's use of a database engine, which can end as in a crash: after `dieAfter(count)` more
 * statements, the last one's answer is lost, no other runs, and open transactions roll back.
 */
export function mortalEngine(engine) {
	let statementsLeft = Infinity;
	const isDead = () => statementsLeft <= 0;

	async function whileAlive(run) {
		if (isDead()) throw new Error('The process is dead.');
		const isLast = --statementsLeft === 0;
		const result = await run();
		if (isLast) throw new Error('The process died.');
		return result;
	}

	async function connect() {
		const client = await engine.pool.connect();
		return {
			query: (...statement) => whileAlive(() => client.query(...statement)),
			async release() {
				if (isDead()) await client.query('rollback');
				client.release();
			},
		};
	}

	return {
		...engine,
		pool: { connect },
		executeSql: (...statement) => whileAlive(() => engine.executeSql(...statement)),
		// No app is connected, and the database outlives this process.
		listen: async () => {},
		close: async () => {},
		isDead,
		dieAfter: (count) => void (statementsLeft = isDead() ? 0 : count),
	};
}
