import { Pressable } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

export function IconButton({
	icon,
	label,
	tone = 'accent',
	size = 24,
	loading,
	disabled,
	className,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={Boolean(disabled || loading)}
			className={classes(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			{loading ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} size={size} />}
		</Pressable>
	);
}
