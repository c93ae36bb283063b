import { setImmediate as nextTurn } from 'node:timers/promises';
import { isUserId } from '#server/services/whatsapp/phone';
import { timestampOf } from './inbound.js';
import { errorFields } from './meta-error.js';

/** Reports what became of sends. Statuses of the same moment share one webhook, as Meta's may. */
export function createStatusReporter({ clock, webhooks, envelope }) {
	const batch = [];

	return function report({ id, person, callbackData }, status, errorCode) {
		batch.push({
			id,
			status,
			timestamp: timestampOf(clock.now()),
			...(isUserId(person) ? { recipient_user_id: person } : { recipient_id: person }),
			biz_opaque_callback_data: callbackData,
			errors: status === 'failed' ? [errorFields(errorCode)] : undefined,
		});
		if (batch.length > 1) return;
		webhooks.track(
			nextTurn().then(() => webhooks.deliver(envelope({ statuses: batch.splice(0) }))),
		);
	};
}
