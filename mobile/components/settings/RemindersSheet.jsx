import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { REMINDER_LIMITS, reminderSettingsSchema } from '#schemas/reminders';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { amountOptions } from '@/lib/words';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { IconButton } from '../ui/IconButton';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const { count, minHours, maxHours } = REMINDER_LIMITS;
const HOURS = Array.from({ length: maxHours - minHours + 1 }, (_, index) => minHours + index);
const OPTIONS = amountOptions(HOURS, 'hora').map(({ value, label }) => ({
	value,
	label: `${label} antes`,
}));
const SUGGESTED_HOURS = [24, 2, 48];

export function RemindersSheet({ saved, save, onClose }) {
	const form = useSchemaForm(reminderSettingsSchema, saved);
	const {
		field: { value: offsets, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name: 'offsetsHours' });
	const add = () =>
		onChange([...offsets, SUGGESTED_HOURS.find((hours) => !offsets.includes(hours))]);

	return (
		<FormSheet title="Recordatorios" form={form} save={save} onClose={onClose}>
			<Text className="text-muted">
				{`Hasta ${count} por cita. Tus pacientes pueden confirmar o cancelar desde el mensaje. El cambio también aplica a las citas ya agendadas.`}
			</Text>
			<Card>
				{offsets.length === 0 && <Text>Tus pacientes no recibirán recordatorios.</Text>}
				{offsets.map((hours, index) => (
					<View key={index} className="flex-row items-center gap-2">
						<Select
							className="flex-1"
							label={`Recordatorio ${index + 1}`}
							options={OPTIONS}
							value={hours}
							onChange={(picked) =>
								onChange(offsets.map((other, at) => (at === index ? picked : other)))
							}
						/>
						<IconButton
							icon="trash-outline"
							size={20}
							tone="muted"
							label={`Quitar recordatorio ${index + 1}`}
							onPress={() => onChange(offsets.filter((_, at) => at !== index))}
						/>
					</View>
				))}
				<FieldError message={error?.message} />
				{offsets.length < count && (
					<Button label="Agregar recordatorio" icon="add" variant="plain" onPress={add} />
				)}
			</Card>
		</FormSheet>
	);
}
