import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { freePort } from './ports.js';

const DEBIAN_INSTALLS = '/usr/lib/postgresql';

async function administer(serverUrl, statement) {
	const client = new pg.Client(serverUrl);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_DATABASE_URL, or null when the tests run on PGlite. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
	if (!serverUrl) return null;
	const name = `citas_test_${randomUUID().replaceAll('-', '')}`;
	await administer(serverUrl, `create database ${name}`);
	const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
	return {
		url,
		place: { databaseUrl: url },
		allowConnections: (may) =>
			administer(serverUrl, `alter database ${name} allow_connections ${may}`),
		drop: () => administer(serverUrl, `drop database ${name} with (force)`),
		/** Cuts the connections of the programs that go by this name. */
		disconnect: (program) =>
			administer(
				serverUrl,
				`select pg_terminate_backend(pid) from pg_stat_activity
				where datname = '${name}' and application_name = '${program}'`,
			),
	};
}

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name) {
	const [newest] = existsSync(DEBIAN_INSTALLS)
		? readdirSync(DEBIAN_INSTALLS).sort((a, b) => b - a)
		: [];
	return newest ? path.join(DEBIAN_INSTALLS, newest, 'bin', name) : name;
}

/** Starts a throwaway PostgreSQL server on loopback, from the installed programs. */
export async function startPostgres() {
	const directory = mkdtempSync(path.join(tmpdir(), 'citas-postgres-'));
	// PostgreSQL refuses to run as root.
	const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
	const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
	if (owner) chownSync(directory, owner.uid, owner.gid);
	const run = (program, ...args) =>
		execFileSync(postgresProgram(program), ['-D', 'data', ...args], { ...owner, cwd: directory });

	const port = await freePort();
	const options = `-p ${port} -h 127.0.0.1 -k ${directory} -c max_connections=300`;
	const control = (...args) => run('pg_ctl', '-w', '-l', 'log', '-o', options, ...args);
	run('initdb', '-U', 'citas', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
	control('start');

	return {
		url: `postgres://citas@127.0.0.1:${port}/postgres`,
		/** As after a crash: no checkpoint, and every connection cut. */
		restart: () => control('restart', '-m', 'immediate'),
		stop() {
			control('stop', '-m', 'immediate');
			rmSync(directory, { recursive: true });
		},
	};
}
