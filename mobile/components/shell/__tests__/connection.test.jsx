import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { api } from '@/api/client';
import { queryClient } from '@/lib/queryClient';
import { failing, noNetwork } from '@/testing/fakeServer';
import { openApp } from '@/testing/openApp';

const reportNetwork = (isConnected) =>
	act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

async function openLoaded() {
	const server = await openApp('/settings');
	await screen.findAllByRole('switch');
	await waitFor(() => expect(queryClient.isFetching()).toBe(0));
	return server;
}

/** Leaves one call under way, and resolves the two ways to end it. */
async function startSlowCall(server) {
	const ends = {};
	server.answers['GET /slots'] = () =>
		new Promise((resolve, reject) => Object.assign(ends, { resolve, reject }));
	await act(async () => void Promise.allSettled([api.get('/slots')]));
	return ends;
}

test('an answer that was on its way when the network went leaves the app offline', async () => {
	const call = await startSlowCall(await openLoaded());
	await reportNetwork(false);
	await act(async () => call.resolve({}));
	expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
});

test('an answer that was on its way when another call failed leaves the app offline', async () => {
	const server = await openLoaded();
	const call = await startSlowCall(server);
	server.answers['GET /patients'] = failing(noNetwork());
	await act(() => Promise.allSettled([api.get('/patients')]));
	await act(async () => call.resolve({}));
	expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
});

test('a call that fails after the network has come back leaves the app online', async () => {
	const call = await startSlowCall(await openLoaded());
	await reportNetwork(false);
	await reportNetwork(true);
	await act(async () => call.reject(noNetwork()));
	expect(screen.queryByText('Sin conexión')).toBeNull();
});

test('a server that answers is believed over a device that reports no network', async () => {
	await openLoaded();
	await reportNetwork(false);
	expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
	await act(() => api.get('/health'));
	expect(screen.queryByText('Sin conexión')).toBeNull();
});
