import { screen } from '@testing-library/react-native';
import { failing, refusal } from '@/testing/fakeServer';
import { fill, press } from '@/testing/gestures';
import { openApp } from '@/testing/openApp';
import { professional } from '@/testing/professional';

const PREVIEW = {
	items: [{ start: '2027-01-11T09:00:00-06:00', end: '2027-01-11T09:50:00-06:00' }],
};

const openStep = (onboardingStep, changes) =>
	openApp('/', {
		me: professional({ onboardingStep, ...changes }),
		answers: { 'POST /availability/preview': PREVIEW },
	});

test('the greeting follows the name as it is typed', async () => {
	await openStep(0, { displayName: null });
	await fill('Tu nombre', 'Dr.  Iván Peña ');
	expect(await screen.findByText(/asistente automático de Dr\. Iván Peña\./)).toBeOnTheScreen();
});

test('an address is required only for in-person visits', async () => {
	const server = await openStep(0, { address: null });
	server.answers['PATCH /me'] = professional({ onboardingStep: 1, calendar: null });
	await press('Continuar');
	await screen.findByText(/Escribe la dirección/);
	await press('En línea', 'checkbox');
	await press('Presencial', 'checkbox');
	expect(screen.queryByText(/Escribe la dirección/)).toBeNull();
	await press('Continuar');
	await screen.findByText('Paso 2 de 3');
	expect(server.sent('PATCH /me')).toMatchObject([{ modes: ['online'], address: null }]);
});

test('a missing specialty is also mentioned beside the button, until it is chosen', async () => {
	await openStep(0, { specialty: null });
	await press('Continuar');
	await screen.findByText(/^Corrige lo marcado/);
	await press(/^Especialidad/);
	await press('Nutrición', 'radio');
	expect(screen.queryByText(/^Corrige lo marcado/)).toBeNull();
});

test('a failed save keeps what was typed', async () => {
	const server = await openStep(0);
	server.answers['PATCH /me'] = failing(refusal(500));
	await fill('Tu nombre', 'Dra. Sofía');
	await press('Continuar');
	await screen.findByRole('button', { name: 'Reintentar' });
	expect(screen.getByLabelText('Tu nombre')).toHaveDisplayValue('Dra. Sofía');
});

test('the hours survive going back, and the preview is in the zone of the practice', async () => {
	await openStep(2, { timezone: 'America/Tijuana' });
	await press('Tardes', 'radio');
	await press('Aumentar duración de la cita');
	await press('Atrás');
	await press('Continuar');
	expect(await screen.findByRole('radio', { name: 'Tardes' })).toBeChecked();
	expect(screen.getByText('55 min')).toBeOnTheScreen();
	expect(await screen.findByText('7:00 a 7:50')).toBeOnTheScreen();
});

test('a week with no working day cannot be saved', async () => {
	await openStep(2);
	for (const day of ['lunes', 'martes', 'miércoles', 'jueves', 'viernes'])
		await press(`Atiendo el ${day}`, 'switch');
	expect(screen.getByText('Activa al menos un día.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Terminar' })).toBeDisabled();
});

test.each([
	[true, 'Tu asistente está activo y recibe citas.'],
	[false, 'Activa tu asistente'],
])('finishing with an entitlement that is active: %s shows "%s"', async (active, text) => {
	const server = await openStep(2, { entitlement: { active } });
	await screen.findByText('Paso 3 de 3');
	server.answers['GET /me'] = professional({ entitlement: { active } });
	await press('Terminar');
	expect(await screen.findByText(text)).toBeOnTheScreen();
});
