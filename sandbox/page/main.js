import { call } from './api.js';
import { startCalendar } from './calendar.js';
import { startChat } from './chat.js';
import { startClock } from './clock.js';
import { byId } from './dom.js';
import { showDemoSignIn, startPushes } from './professional.js';
import { timesIn } from './time.js';

const POLL_MS = 1500;

// What the page's parts share: the sandbox's info, its times, and a way to redraw them all.
const sandbox = { refresh };
let views;

function startViews({ demo }) {
	sandbox.times = timesIn(demo?.timezone ?? 'America/Mexico_City');
	showDemoSignIn(demo);
	return [startClock, startChat, startCalendar, startPushes].map((start) => start(sandbox));
}

async function refresh() {
	try {
		const info = await call('GET', '/info');
		Object.assign(sandbox, info);
		views ??= startViews(info);
		await Promise.all(views.map((update) => update()));
		byId('offline').hidden = true;
	} catch (error) {
		byId('offline').hidden = false;
		console.error(error);
	}
}

async function poll() {
	if (!document.hidden) await refresh();
	setTimeout(poll, POLL_MS);
}

poll();
