import { TextInput } from 'react-native';
import { palette } from '@/constants/palette';
import { classes } from '@/lib/classes';
import { FIELD_BOX } from './Field';

/** A bare text box. `label` is what a screen reader calls it. */
export function Input({ label, invalid, className, ...props }) {
	return (
		<TextInput
			aria-label={label}
			aria-invalid={Boolean(invalid)}
			keyboardAppearance="dark"
			placeholderTextColor={palette.muted}
			selectionColor={palette.accent}
			textAlignVertical={props.multiline ? 'top' : 'center'}
			className={classes(
				FIELD_BOX,
				'py-3 text-[16px] text-foreground web:outline-none',
				invalid ? 'border-danger' : 'focus:border-accent',
				className,
			)}
			{...props}
		/>
	);
}
