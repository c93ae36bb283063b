import { router } from 'expo-router';
import { View } from 'react-native';
import { MODE_LABELS } from '#schemas/appointment';
import { clockTime } from '@/lib/dates';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StatusChip } from './StatusChip';

const MODE_ICONS = { in_person: 'location-outline', online: 'videocam-outline' };

/** An appointment in a list. `title` is its patient in the Agenda, and its day in a history. */
export function AppointmentTile({
	appointment: { id, start, end, mode, status },
	title,
	timezone,
}) {
	const struck = status === 'cancelled' && 'text-muted line-through';
	return (
		<Card className="flex-row py-3" onPress={() => router.push(`/visits/${id}`)}>
			<View className="min-w-12 gap-1">
				<Text variant="headline" className={struck}>
					{clockTime(start, timezone)}
				</Text>
				<Text variant="secondary">{clockTime(end, timezone)}</Text>
			</View>
			<View className="flex-1 gap-1">
				<Text variant="headline" numberOfLines={2} className={struck}>
					{title}
				</Text>
				<View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
					<View className="flex-row items-center gap-1">
						<Icon name={MODE_ICONS[mode]} size={15} />
						<Text variant="secondary">{MODE_LABELS[mode]}</Text>
					</View>
					<StatusChip status={status} />
				</View>
			</View>
		</Card>
	);
}
