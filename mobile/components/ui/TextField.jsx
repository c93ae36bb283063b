import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Field } from './Field';
import { Input } from './Input';

/** A form's text field. `accessory` is a control inside its right edge. */
export function TextField({ form, name, label, hint, accessory, className, ...props }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control: form.control, name });
	return (
		<Field label={label} hint={hint} error={error?.message}>
			<View className="justify-center">
				<Input
					ref={ref}
					label={label}
					value={value ?? ''}
					invalid={error}
					onChangeText={onChange}
					onBlur={onBlur}
					className={classes(accessory && 'pr-12', className)}
					{...props}
				/>
				{accessory && <View className="absolute right-1">{accessory}</View>}
			</View>
		</Field>
	);
}
