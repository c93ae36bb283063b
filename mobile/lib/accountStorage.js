import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'citas.account.';

/** Small values that this phone keeps for the signed-in account, and forgets with its session. */
export const accountStorage = {
	read: async (name) => JSON.parse(await AsyncStorage.getItem(PREFIX + name)),
	write: (name, value) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(value)),
	remove: (name) => AsyncStorage.removeItem(PREFIX + name),
	async clear() {
		const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
		await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
	},
};
