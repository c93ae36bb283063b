import { useCalendarConnect } from '@/hooks/useCalendarConnect';
import { useMe } from '@/hooks/useMe';
import { formatInstant } from '@/lib/dates';
import { CalendarAccess } from '../calendar/CalendarAccess';
import { ConnectButton } from '../calendar/ConnectButton';
import { ConnectedCalendar } from '../calendar/ConnectedCalendar';
import { CALENDAR_LOST } from '../calendar/ReconnectNotice';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function CalendarSettings() {
	const { calendar, timezone } = useMe();
	const connecting = useCalendarConnect();
	const connected = calendar?.status === 'connected';
	const footer = (
		<ConnectButton
			connecting={connecting}
			label={connected ? 'Reconectar o cambiar de cuenta' : 'Reconectar calendario'}
			variant={connected ? 'secondary' : 'primary'}
		/>
	);
	return (
		<Screen title="Google Calendar" back="/settings" inTabs footer={footer}>
			{connected ? (
				<ConnectedCalendar
					account={calendar.account}
					eventsThisWeek={connecting.data?.eventsThisWeek}
				/>
			) : (
				<Notice {...CALENDAR_LOST} />
			)}
			<CalendarAccess />
			{calendar?.lastSyncAt && (
				<Text variant="caption" className="px-4">
					{`Última sincronización: ${formatInstant(calendar.lastSyncAt, timezone, "d 'de' MMMM, H:mm")}`}
				</Text>
			)}
		</Screen>
	);
}
