import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '@/api/client';
import { watchNetwork } from '@/lib/deviceNetwork';
import { noteNetworkChange, useOnline } from '@/stores/connection';

const PROBE_EVERY_MS = 4000;

function followNetwork(connected) {
	noteNetworkChange(connected);
	if (connected) probeServer();
}

/** Keeps the offline state true, and refreshes stale data when the app returns to the front. */
export function useConnectionWatch() {
	const online = useOnline();

	useEffect(() => watchNetwork(followNetwork), []);

	useEffect(() => {
		if (online) return undefined;
		const timer = setInterval(probeServer, PROBE_EVERY_MS);
		return () => clearInterval(timer);
	}, [online]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (state) =>
			focusManager.setFocused(state === 'active'),
		);
		return () => subscription.remove();
	}, []);
}
