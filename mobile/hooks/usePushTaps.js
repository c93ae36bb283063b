import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';

function openSubject({ kind, appointmentId, conversationId }) {
	if (kind === 'calendar_expired') router.navigate('/settings/calendar', { withAnchor: true });
	else if (appointmentId) router.push(`/visits/${appointmentId}`);
	else if (conversationId) router.push(`/conversations/${conversationId}`);
}

/** Opens what a tapped push is about, also when the tap is what started the app. */
export function usePushTaps() {
	const tap = Notifications.useLastNotificationResponse();
	useEffect(() => {
		if (!tap) return;
		// Otherwise the next sign-in would open it again.
		Notifications.clearLastNotificationResponse();
		openSubject(tap.notification.request.content.data ?? {});
	}, [tap]);
}
