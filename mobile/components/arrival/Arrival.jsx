import { View } from 'react-native';
import { AssistantStatus } from './AssistantStatus';
import { NotificationRequest } from './NotificationRequest';

/** What the Agenda says above its appointments. */
export function Arrival() {
	return (
		<View className="gap-3">
			<AssistantStatus />
			<NotificationRequest />
		</View>
	);
}
