import { useCalendarConnect } from '@/hooks/useCalendarConnect';
import { useMe } from '@/hooks/useMe';
import { CalendarAccess } from '../calendar/CalendarAccess';
import { ConnectButton } from '../calendar/ConnectButton';
import { ConnectedCalendar } from '../calendar/ConnectedCalendar';
import { Button } from '../ui/Button';
import { SampleDay } from './SampleDay';
import { StepFrame } from './StepFrame';

export function CalendarStep({ onBack, onDone }) {
	const { calendar } = useMe();
	const connecting = useCalendarConnect();
	const connection = connecting.data ?? calendar;
	const connected = connection?.status === 'connected';
	return (
		<StepFrame
			number={2}
			title="Tu calendario"
			lead="Las citas se guardan en tu Google Calendar, sin encimarse con lo que ya tienes."
			onBack={onBack}
			footer={
				connected ? (
					<Button label="Continuar" onPress={onDone} />
				) : (
					<ConnectButton connecting={connecting} label="Conectar Google Calendar" />
				)
			}
		>
			{connected ? (
				<>
					<ConnectedCalendar {...connection} />
					<ConnectButton connecting={connecting} label="Usar otra cuenta" variant="plain" />
				</>
			) : (
				<>
					<SampleDay />
					<CalendarAccess />
				</>
			)}
		</StepFrame>
	);
}
