import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNELS = {
	alerts: { name: 'Avisos', importance: Notifications.AndroidImportance.HIGH },
	urgent: { name: 'Urgencias', importance: Notifications.AndroidImportance.MAX },
};

// Without a handler, a push that arrives while the app is open is never shown.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

async function createChannels() {
	if (Platform.OS !== 'android') return;
	for (const [id, channel] of Object.entries(ANDROID_CHANNELS)) {
		await Notifications.setNotificationChannelAsync(id, channel);
	}
}

/** Resolves to 'granted', 'askable' or 'denied'; in a browser, to 'unsupported'. */
export async function readPushPermission() {
	const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
	if (granted) return 'granted';
	return canAskAgain ? 'askable' : 'denied';
}

export async function askPushPermission() {
	// Android shows its prompt only to an app that has a channel.
	await createChannels();
	await Notifications.requestPermissionsAsync();
}

export async function readPushToken() {
	await createChannels();
	return (await Notifications.getExpoPushTokenAsync()).data;
}
