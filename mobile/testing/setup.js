import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The real icon loads its font after the first render, outside any act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('expo-secure-store', () => {
	const keychain = new Map();
	return {
		getItemAsync: async (key) => keychain.get(key) ?? null,
		setItemAsync: async (key, value) => keychain.set(key, value),
		deleteItemAsync: async (key) => keychain.delete(key),
	};
});

jest.mock('expo-crypto', () => {
	const { createHash, randomUUID } = require('node:crypto');
	return {
		randomUUID,
		CryptoDigestAlgorithm: { SHA256: 'sha256' },
		digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
	};
});

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6, MAX: 7 },
	setNotificationHandler: jest.fn(),
	useLastNotificationResponse: jest.fn(() => null),
	clearLastNotificationResponse: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
	getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[phone]' })),
}));

jest.mock('socket.io-client', () => require('./fakeSocket'));
jest.mock('expo-file-system', () => require('./fakeFiles'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
