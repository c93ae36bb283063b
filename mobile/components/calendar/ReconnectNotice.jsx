import { View } from 'react-native';
import { useCalendarConnect } from '@/hooks/useCalendarConnect';
import { Notice } from '../ui/Notice';
import { ConnectButton } from './ConnectButton';

export const CALENDAR_LOST = {
	tone: 'warning',
	title: 'Reconecta tu calendario',
	message:
		'Perdimos el acceso a tu Google Calendar. Tu asistente no puede agendar hasta que lo reconectes.',
};

export function ReconnectNotice() {
	const connecting = useCalendarConnect();
	return (
		<View className="gap-2">
			<Notice {...CALENDAR_LOST} />
			<ConnectButton connecting={connecting} label="Reconectar calendario" />
		</View>
	);
}
