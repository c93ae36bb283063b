import { View } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { clockTime, formatInstant } from '@/lib/dates';
import { capitalized } from '@/lib/words';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { useSlotPreview } from './useSlotPreview';

function Slots({ slots, error, refetch }) {
	const { timezone } = useMe();
	if (error) return <FailureNotice error={error} onRetry={refetch} />;
	if (!slots) return null;
	if (slots.length === 0) {
		return (
			<Text className="text-warning">
				No queda ningún horario libre. Amplía tus horarios o libera tu calendario.
			</Text>
		);
	}
	return slots.map(({ start, end }) => (
		<View key={start} className="flex-row justify-between gap-3">
			<Text className="shrink">
				{capitalized(formatInstant(start, timezone, "EEEE d 'de' MMM"))}
			</Text>
			<Text className="font-semibold">{`${clockTime(start, timezone)} a ${clockTime(end, timezone)}`}</Text>
		</View>
	));
}

export function SlotPreview({ availability }) {
	const { usable, isFetching, ...result } = useSlotPreview(availability);
	return (
		<Card>
			<View className="flex-row items-start gap-3">
				<View className="flex-1 gap-0.5">
					<Text role="heading" aria-level={2} variant="headline">
						Lo que verán tus pacientes
					</Text>
					<Text variant="secondary">
						{usable
							? 'Próximos horarios libres, según tu calendario.'
							: 'Corrige tus horarios para ver las opciones.'}
					</Text>
				</View>
				<View className="w-5">{isFetching && <Spinner />}</View>
			</View>
			{usable && <Slots {...result} />}
		</Card>
	);
}
