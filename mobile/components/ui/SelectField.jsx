import { useController } from 'react-hook-form';
import { Field } from './Field';
import { Select } from './Select';

export function SelectField({ form, name, label, hint, ...props }) {
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name });
	return (
		<Field label={label} hint={hint} error={error?.message}>
			<Select
				ref={ref}
				label={label}
				value={value}
				invalid={error}
				onChange={onChange}
				{...props}
			/>
		</Field>
	);
}
