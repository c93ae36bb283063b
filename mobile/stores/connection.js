import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

const useConnection = create(() => ({ online: true }));

let changes = 0;

export function setOnline(online) {
	if (online !== useConnection.getState().online) changes++;
	useConnection.setState({ online });
	onlineManager.setOnline(online);
}

export function noteNetworkChange(connected) {
	changes++;
	if (!connected) setOnline(false);
}

/**
 * Returns how a call that starts now says whether it reached the server. Its word is dropped if the
 * connection changes meanwhile, since it is then older than what is already known.
 */
export function startReachReport() {
	const changesAtStart = changes;
	return (reached) => {
		if (changes === changesAtStart) setOnline(reached);
	};
}

/** False while the server cannot be reached: the banner shows and writes are disabled. */
export const useOnline = () => useConnection((state) => state.online);

/** Whether a control must be disabled now. `writes` says that it changes something on the server. */
export const useBlockedOffline = (writes) => !useOnline() && Boolean(writes);
