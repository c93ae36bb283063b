import { useState } from 'react';
import { WEEKDAY_NAMES } from '#schemas/availability';
import { fetchAvailability, saveAvailability } from '@/api/availability';
import { fetchReminderSettings, saveReminderSettings } from '@/api/reminders';
import { useMe } from '@/hooks/useMe';
import { MONDAY_FIRST, rangesOf } from '@/lib/weeklyHours';
import { capitalized, listed } from '@/lib/words';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { GreetingSheet } from './GreetingSheet';
import { HoursSheet } from './HoursSheet';
import { ProfileSheet } from './ProfileSheet';
import { RemindersSheet } from './RemindersSheet';
import { SettingRow } from './SettingRow';

function hoursSummary({ windows, slotMinutes }) {
	const days = MONDAY_FIRST.filter((day) => rangesOf(windows, day).length > 0);
	return `${capitalized(listed(days.map((day) => WEEKDAY_NAMES[day].slice(0, 3))))} · ${slotMinutes}\u00A0min`;
}

const remindersSummary = ({ offsetsHours }) =>
	offsetsHours.length > 0
		? `${listed(offsetsHours.map((hours) => `${hours} h`))} antes`
		: 'Ninguno';

export function PracticeSection() {
	const me = useMe();
	const [editing, setEditing] = useState(null);
	const close = () => setEditing(null);
	return (
		<>
			<Section title="Tu consultorio">
				<Row
					writes
					icon="person-outline"
					title="Perfil"
					detail={me.displayName}
					onPress={() => setEditing('profile')}
				/>
				<SettingRow
					icon="time-outline"
					title="Horarios"
					queryKey={['availability']}
					read={fetchAvailability}
					write={saveAvailability}
					summarize={hoursSummary}
					Sheet={HoursSheet}
				/>
				<SettingRow
					icon="alarm-outline"
					title="Recordatorios"
					queryKey={['reminder-settings']}
					read={fetchReminderSettings}
					write={saveReminderSettings}
					summarize={remindersSummary}
					Sheet={RemindersSheet}
				/>
				<Row
					writes
					icon="chatbubble-ellipses-outline"
					title="Saludo"
					detail={me.greeting ? 'Personalizado' : 'El de siempre'}
					onPress={() => setEditing('greeting')}
				/>
			</Section>
			{editing === 'profile' && <ProfileSheet onClose={close} />}
			{editing === 'greeting' && <GreetingSheet onClose={close} />}
		</>
	);
}
