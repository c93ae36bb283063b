import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address. Only our own server's reach matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with whether the device has a network, and returns the way to stop. */
export const watchNetwork = (listener) =>
	NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
