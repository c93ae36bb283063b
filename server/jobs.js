import { checkReceipts } from '#server/alerts/receipts';
import { sendAlerts } from '#server/alerts/send';
import { takeTurns } from '#server/assistant/turn';
import { sendMessages } from '#server/outbox/sender';
import { forgetStranger } from '#server/persons/persons';
import { tendPractice } from '#server/scheduling/practice-job';
import { runUpkeep } from './upkeep.js';

// Each queue's handler, called as `run(core, key)`. Most of a job is spent waiting for Google or
// WhatsApp, so the concurrency is sized for those, not for the database.
export const JOBS = {
	turns: { concurrency: 128, run: takeTurns },
	replies: { concurrency: 64, run: sendMessages('replies') },
	reminders: { concurrency: 32, run: sendMessages('reminders') },
	practices: { concurrency: 32, run: tendPractice },
	alerts: { concurrency: 16, run: sendAlerts },
	receipts: { concurrency: 2, run: checkReceipts },
	strangers: { concurrency: 2, run: forgetStranger },
	upkeep: { concurrency: 1, run: runUpkeep },
};
