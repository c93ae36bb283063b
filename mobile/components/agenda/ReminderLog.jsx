import { formatInstant } from '@/lib/dates';
import { capitalized } from '@/lib/words';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const STATUSES = {
	pending: { label: 'Programado', tone: 'accent' },
	sent: { label: 'Enviado', tone: 'success' },
	skipped: { label: 'Omitido', tone: 'neutral' },
	failed: { label: 'Falló', tone: 'danger' },
};

const REASONS = {
	past: 'Su hora ya había pasado.',
	cancelled: 'La cita se canceló.',
	moved: 'La cita cambió de horario.',
	no_contact: 'Pidió no recibir mensajes.',
	no_entitlement: 'No tenías Pro activo.',
	superseded: 'Lo reemplazó otro recordatorio.',
	started: 'La cita ya había empezado.',
	undelivered: 'WhatsApp no pudo entregarlo.',
	unknown_outcome: 'WhatsApp no confirmó el envío.',
};

export function ReminderLog({ reminders, timezone }) {
	return (
		<Section title="Recordatorios">
			{reminders.length === 0 && <Row title="Esta cita no tiene recordatorios." />}
			{reminders.map(({ sendAt, status, reason }, index) => (
				<Row
					key={index}
					title={capitalized(formatInstant(sendAt, timezone, 'EEE d MMM, H:mm'))}
					detail={REASONS[reason]}
					trailing={<Chip {...STATUSES[status]} className="self-center" />}
				/>
			))}
		</Section>
	);
}
