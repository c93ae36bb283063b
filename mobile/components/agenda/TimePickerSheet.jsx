import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { fetchSlots } from '@/api/appointments';
import { useAppointmentChange } from '@/hooks/useAppointmentChange';
import { useNow } from '@/hooks/useNow';
import { clockTime } from '@/lib/dates';
import { dayName } from '@/lib/days';
import { capitalized } from '@/lib/words';
import { Choice } from '../ui/Choice';
import { EditSheet } from '../ui/EditSheet';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { WeekStrip } from './WeekStrip';

function FreeTimes({ slots, start, timezone, onPick }) {
	if (slots.length === 0) {
		return <EmptyState icon="time-outline" title="Sin horarios libres" message="Elige otro día." />;
	}
	return (
		<View role="radiogroup" aria-label="Horarios libres" className="flex-row flex-wrap gap-2">
			{slots.map((slot) => (
				<Choice
					key={slot.start}
					label={clockTime(slot.start, timezone)}
					selected={slot.start === start}
					onPress={() => onPick(slot.start)}
					className="min-w-[22.5%]"
				/>
			))}
		</View>
	);
}

/**
 * Picks one of the server's free times and calls `save({start, clientId})`. When moving,
 * `appointmentId` frees that appointment's own time. `children` go above the days.
 */
export function TimePickerSheet({
	firstDay,
	appointmentId,
	save,
	done,
	onClose,
	children,
	...sheet
}) {
	const { today, timezone } = useNow();
	const [day, setDay] = useState(firstDay ?? today);
	const [start, setStart] = useState(null);
	// One id for the sheet, so that Retry after a timeout cannot book twice.
	const [clientId] = useState(randomUUID);
	const slots = useQuery({
		queryKey: ['slots', day, appointmentId],
		queryFn: () => fetchSlots({ date: day, appointmentId }),
		gcTime: 0,
	});
	const saving = useAppointmentChange({ change: save, done, onDone: onClose });

	function pick(time) {
		if (saving.isPending) return;
		setStart(time);
		saving.reset();
	}

	return (
		<EditSheet
			valid={Boolean(slots.data?.some((slot) => slot.start === start))}
			saving={saving.isPending}
			error={saving.error}
			onConfirm={() => saving.mutate({ start, clientId })}
			onClose={onClose}
			{...sheet}
		>
			{children}
			<View className="-mx-4">
				<WeekStrip day={day} today={today} onChange={setDay} />
			</View>
			<Text role="heading" aria-level={2} variant="label">
				{capitalized(dayName(day, today))}
			</Text>
			<QueryState query={slots}>
				{(free) => <FreeTimes slots={free} start={start} timezone={timezone} onPick={pick} />}
			</QueryState>
		</EditSheet>
	);
}
