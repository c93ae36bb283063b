import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { availabilitySchema } from '#schemas/availability';
import { previewSlots } from '@/api/availability';
import { useMe } from '@/hooks/useMe';
import { useSettled } from '@/hooks/useSettled';
import { clockTime, formatInstant } from '@/lib/dates';
import { capitalized } from '@/lib/words';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

function Slots({ query: { data, error, refetch } }) {
	const { timezone } = useMe();
	if (error) return <FailureNotice error={error} onRetry={refetch} />;
	if (!data) return null;
	if (data.items.length === 0) {
		return (
			<Text className="text-warning">
				No queda ningún horario libre. Amplía tus horarios o libera tu calendario.
			</Text>
		);
	}
	return data.items.map(({ start, end }) => (
		<View key={start} className="flex-row justify-between gap-3">
			<Text className="shrink">
				{capitalized(formatInstant(start, timezone, "EEEE d 'de' MMM"))}
			</Text>
			<Text className="font-semibold">{`${clockTime(start, timezone)} a ${clockTime(end, timezone)}`}</Text>
		</View>
	));
}

/** The slots that a patient would be offered with these unsaved hours, from the server's own engine. */
export function SlotPreview({ availability }) {
	const settled = useSettled(availability);
	const usable = availabilitySchema.safeParse(settled).success;
	const query = useQuery({
		queryKey: ['slot-preview', settled],
		queryFn: () => previewSlots(settled),
		enabled: usable,
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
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
				<View className="w-5">{query.isFetching && <Spinner />}</View>
			</View>
			{usable && <Slots query={query} />}
		</Card>
	);
}
