import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

const useConnection = create(() => ({ online: true }));

export function setOnline(online) {
	useConnection.setState({ online });
	onlineManager.setOnline(online);
}

/** False while the server cannot be reached: the banner shows and writes are disabled. */
export const useOnline = () => useConnection((state) => state.online);

/** Whether a control must be disabled now. `writes` says that it changes something on the server. */
export const useBlockedOffline = (writes) => !useOnline() && Boolean(writes);
