import { router } from 'expo-router';
import { LIVE_STATUSES, MODE_LABELS } from '#schemas/appointment';
import { fetchAppointment } from '@/api/appointments';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecord';
import { clockTime } from '@/lib/dates';
import { dayName, dayOf } from '@/lib/days';
import { capitalized } from '@/lib/words';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ChangeButtons } from './ChangeButtons';
import { OutcomeChoice } from './OutcomeChoice';
import { ReminderLog } from './ReminderLog';
import { StatusChip } from './StatusChip';

const SOURCES = { assistant: 'La agendó tu asistente', professional: 'La agendaste tú' };

function Summary({
	appointment: { patientName, start, end, mode, status, source },
	today,
	timezone,
}) {
	return (
		<Card className="gap-1">
			<StatusChip status={status} />
			<Text role="heading" aria-level={2} variant="title" className="py-1">
				{patientName}
			</Text>
			<Text>{capitalized(dayName(dayOf(start, timezone), today))}</Text>
			<Text>{`${clockTime(start, timezone)} – ${clockTime(end, timezone)} · ${MODE_LABELS[mode]}`}</Text>
			<Text variant="secondary">{SOURCES[source]}</Text>
		</Card>
	);
}

function Links({ appointment: { patientId, conversationId } }) {
	return (
		<Section>
			<Row
				icon="person-outline"
				title="Ver paciente"
				onPress={() => router.push(`/patients/${patientId}`)}
			/>
			{conversationId && (
				<Row
					icon="chatbubbles-outline"
					title="Ver conversación"
					onPress={() => router.push(`/conversations/${conversationId}`)}
				/>
			)}
		</Section>
	);
}

function actionsFor(appointment, { now, timezone }) {
	if (!appointment || appointment.status === 'cancelled') return null;
	const ahead = LIVE_STATUSES.includes(appointment.status) && Date.parse(appointment.start) > now;
	if (ahead) return <ChangeButtons appointment={appointment} timezone={timezone} />;
	return <OutcomeChoice appointment={appointment} />;
}

export function AppointmentDetail({ id }) {
	const clock = useNow();
	const { today, timezone } = clock;
	const query = useRecord({
		queryKey: ['appointment', id],
		fetchRecord: fetchAppointment,
		listKey: ['agenda'],
	});
	return (
		<Screen title="Cita" back="/" footer={actionsFor(query.data, clock)}>
			<QueryState query={query}>
				{(appointment) => (
					<>
						<Summary appointment={appointment} today={today} timezone={timezone} />
						<Links appointment={appointment} />
						{query.isPending && <Spinner />}
						{appointment.reminders ? (
							<ReminderLog reminders={appointment.reminders} timezone={timezone} />
						) : (
							<FailureNotice
								title="No se pudieron cargar los recordatorios"
								error={query.error}
								onRetry={query.refetch}
							/>
						)}
					</>
				)}
			</QueryState>
		</Screen>
	);
}
