import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { MODE_LABELS } from '#schemas/appointment';
import { Choice } from '../ui/Choice';
import { Field } from '../ui/Field';

/** A change also checks the address again, which only in-person visits require. */
export function ModesField({ form }) {
	const {
		field: { value: modes, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name: 'modes', rules: { deps: ['address'] } });

	const toggle = (mode) =>
		onChange(modes.includes(mode) ? modes.filter((other) => other !== mode) : [...modes, mode]);

	return (
		<Field label="Cómo atiendes" error={error?.message}>
			<View className="flex-row gap-2">
				{Object.entries(MODE_LABELS).map(([mode, label]) => (
					<Choice
						key={mode}
						role="checkbox"
						label={label}
						icon={modes.includes(mode) ? 'checkbox' : 'square-outline'}
						className="flex-1 px-2"
						selected={modes.includes(mode)}
						onPress={() => toggle(mode)}
					/>
				))}
			</View>
		</Field>
	);
}
