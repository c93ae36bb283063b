import { memo } from 'react';
import { View } from 'react-native';
import { dayName, nearDayName } from '@/lib/days';
import { capitalized } from '@/lib/words';
import { ShareLinkButton } from '../ShareLinkButton';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { AppointmentTile } from './AppointmentTile';

const DayHeading = ({ row: { id: day }, today }) => (
	<Text role="heading" aria-level={2} variant="label" className="pt-1">
		{capitalized([nearDayName(day, today), dayName(day, today)].filter(Boolean).join(', '))}
	</Text>
);

const BusyTime = ({ row }) => (
	<View className="flex-row flex-wrap justify-between gap-x-3 rounded-lg border border-raised px-4 py-2.5">
		<Text variant="secondary">{row.hours}</Text>
		<Text variant="secondary">Ocupado</Text>
	</View>
);

const Appointment = ({ row: { appointment }, timezone }) => (
	<AppointmentTile appointment={appointment} title={appointment.patientName} timezone={timezone} />
);

const NoAppointments = () => (
	<EmptyState
		icon="calendar-outline"
		title="Sin citas"
		message="Comparte tu link y tus pacientes agendarán por WhatsApp."
	>
		<ShareLinkButton />
	</EmptyState>
);

const KINDS = { day: DayHeading, busy: BusyTime, appointment: Appointment, empty: NoAppointments };

/** Draws one of `agendaRows`. */
export const AgendaRow = memo(function AgendaRow(props) {
	const Kind = KINDS[props.row.kind];
	return <Kind {...props} />;
});
