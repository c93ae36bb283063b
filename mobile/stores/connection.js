import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

const useConnection = create(() => ({ online: true }));

export function setOnline(online) {
	useConnection.setState({ online });
	onlineManager.setOnline(online);
}

let networkChanges = 0;

export function noteNetworkChange(connected) {
	networkChanges++;
	if (!connected) setOnline(false);
}

/**
 * Returns how a call that starts now says whether it reached the server. Its word is dropped if the
 * device's network changes meanwhile, since it then speaks of a network that is gone.
 */
export function startReachReport() {
	const changesAtStart = networkChanges;
	return (reached) => {
		if (networkChanges === changesAtStart) setOnline(reached);
	};
}

/** False while the server cannot be reached: the banner shows and writes are disabled. */
export const useOnline = () => useConnection((state) => state.online);

/** Whether a control must be disabled now. `writes` says that it changes something on the server. */
export const useBlockedOffline = (writes) => !useOnline() && Boolean(writes);
