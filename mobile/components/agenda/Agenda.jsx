import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWeekAppointments, useWeekBusyTimes } from '@/hooks/useAgenda';
import { useNow } from '@/hooks/useNow';
import { agendaRows } from '@/lib/agendaRows';
import { dayOf, weekOf } from '@/lib/days';
import { refresh } from '@/sync/refresh';
import { RefreshButton } from '../RefreshButton';
import { AssistantStatus } from '../status/AssistantStatus';
import { NotificationRequest } from '../status/NotificationRequest';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Notice } from '../ui/Notice';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { AgendaRow } from './AgendaRow';
import { WeekStrip } from './WeekStrip';

const VIEWS = { day: 'Día', week: 'Semana' };

const refreshAgenda = () => refresh(['me'], ['agenda'], ['busy']);

function countByDay(appointments = [], timezone) {
	const counts = {};
	for (const { start, status } of appointments) {
		const day = dayOf(start, timezone);
		if (status !== 'cancelled') counts[day] = (counts[day] ?? 0) + 1;
	}
	return counts;
}

function AboveTheList({ busyError }) {
	return (
		<View className="gap-3">
			<AssistantStatus />
			<NotificationRequest />
			{busyError && busyError.code !== 'offline' && (
				<Notice tone="warning" message="No pudimos leer los demás eventos de tu calendario." />
			)}
		</View>
	);
}

export function Agenda() {
	const { today, timezone } = useNow();
	const [view, setView] = useState('day');
	// Null follows today, also past midnight.
	const [chosenDay, setChosenDay] = useState(null);
	const day = chosenDay ?? today;
	const week = useWeekAppointments(day);
	const { data: appointments } = week;
	const { data: busyTimes, error: busyError } = useWeekBusyTimes(day);

	const counts = useMemo(() => countByDay(appointments, timezone), [appointments, timezone]);
	const rows = useMemo(() => {
		if (!appointments) return [];
		const days = view === 'week' ? weekOf(day) : [day];
		return agendaRows({ days, appointments, busyTimes: busyTimes ?? [], timezone });
	}, [appointments, busyTimes, day, view, timezone]);

	const chooseDay = (next) => setChosenDay(next === today ? null : next);

	function openDay(next) {
		chooseDay(next);
		setView('day');
	}

	return (
		<Screen
			title="Agenda"
			inTabs
			scroll={false}
			left={
				day !== today && <Button label="Hoy" variant="plain" onPress={() => setChosenDay(null)} />
			}
			right={<RefreshButton onRefresh={refreshAgenda} />}
		>
			<WeekStrip
				day={day}
				today={today}
				counts={counts}
				wholeWeek={view === 'week'}
				onChange={chooseDay}
				onDayPress={openDay}
			>
				<ChoiceGroup
					label="Vista"
					options={VIEWS}
					value={view}
					onChange={setView}
					className="gap-1"
				/>
			</WeekStrip>
			<PagedList
				key={`${view} ${day}`}
				query={week}
				items={rows}
				onRefresh={refreshAgenda}
				ListHeaderComponent={<AboveTheList busyError={busyError} />}
				renderItem={({ item }) => <AgendaRow row={item} today={today} timezone={timezone} />}
			/>
		</Screen>
	);
}
