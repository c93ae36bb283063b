import { View } from 'react-native';
import { timeOptions } from '@/lib/weeklyHours';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

/** One range of a day. `name` tells it from the others for a screen reader: "horario 1 del lunes". */
export function RangeEditor({ name, range, problem, onChange, onRemove }) {
	const edge = (key, word) => (
		<Select
			compact
			className="flex-1"
			title={word}
			label={`${word}, ${name}`}
			options={timeOptions(range[key])}
			value={range[key]}
			invalid={problem}
			onChange={(time) => onChange({ ...range, [key]: time })}
		/>
	);
	return (
		<View className="gap-1.5">
			<View className="flex-row items-center gap-2">
				{edge('start', 'Desde')}
				<Text className="text-muted">a</Text>
				{edge('end', 'Hasta')}
				<IconButton
					icon="trash-outline"
					size={20}
					tone="muted"
					label={`Quitar ${name}`}
					onPress={onRemove}
				/>
			</View>
			<FieldError message={problem} />
		</View>
	);
}
