import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const HOURS = [
	{ time: '9:00', label: 'Libre: se ofrece', box: 'border-success bg-success-soft' },
	{ time: '10:00', label: 'Tu evento: se respeta', box: 'border-outline bg-raised' },
	{ time: '11:10', label: 'Cita nueva: se agrega', box: 'border-accent bg-accent-soft' },
];

/** A drawing of what the assistant does with a morning. */
export function SampleDay() {
	return (
		<Card className="gap-1.5">
			{HOURS.map(({ time, label, box }) => (
				<View key={time} className="flex-row items-center gap-3">
					<Text variant="caption" className="min-w-9 text-right">
						{time}
					</Text>
					<View className={classes('flex-1 rounded-md border-l-4 px-3 py-2.5', box)}>
						<Text className="text-sm font-medium">{label}</Text>
					</View>
				</View>
			))}
		</Card>
	);
}
