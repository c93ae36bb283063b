import { act, screen, waitFor } from '@testing-library/react-native';
import { timeout } from '@/testing/fakeServer';
import { press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { professional } from '@/testing/professional';

const NEWS = /Novedades por correo/;
const toggle = () => screen.getByRole('switch', { name: NEWS });
const saved = ({ marketingOptIn }) =>
	professional({ marketingOptIn, marketingChangedAt: '2027-01-09T03:00:00.000Z' });

test('racing taps show at once, reach the server one by one and end on the last', async () => {
	const answerers = [];
	const server = await openApp('/settings', {
		answers: {
			'PATCH /me': ({ body }) =>
				new Promise((resolve) => answerers.push(() => resolve(saved(body)))),
		},
	});
	for (const expected of [true, false, true]) {
		await press(NEWS, 'switch');
		await screen.findByRole('switch', { name: NEWS, checked: expected });
	}
	for (const turn of [1, 2, 3]) {
		await waitFor(() => expect(answerers).toHaveLength(turn));
		await act(async () => answerers.at(-1)());
		expect(toggle()).toBeChecked();
	}
	expect(await screen.findByText('Activado desde el 8 de enero de 2027.')).toBeOnTheScreen();
	expect(server.sent('PATCH /me').map((body) => body.marketingOptIn)).toEqual([true, false, true]);
});

test('a save that timed out but took effect is shown as saved', async () => {
	const server = await openApp('/settings');
	server.answers['PATCH /me'] = ({ body }) => {
		server.answers['GET /me'] = saved(body);
		throw timeout();
	};
	await press(NEWS, 'switch');
	await screen.findByText(/^Activado desde/);
	expect(toggle()).toBeChecked();
	expect(screen.queryByText('No se guardó tu elección')).toBeNull();
});
