import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/lib/queryClient';
import { forgetToken, saveToken } from '@/lib/tokenStorage';
import { setOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { fakeServer } from './fakeServer';
import { professional, SETTINGS } from './professional';

/** Starts the whole app afresh at `url`, and returns its fake server. */
export async function openApp(url, { signedIn = true, me = professional(), answers } = {}) {
	queryClient.clear();
	await AsyncStorage.clear();
	await (signedIn ? saveToken('token') : forgetToken());
	useSession.setState(useSession.getInitialState());
	setOnline(true);
	const server = fakeServer({ ...SETTINGS, 'GET /me': me, ...answers });
	renderRouter('./app', { initialUrl: url });
	await act(async () => {});
	return server;
}
