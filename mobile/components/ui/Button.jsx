import { Pressable } from 'react-native';
import { classes } from '@/lib/classes';
import { useBlockedOffline } from '@/stores/connection';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
	primary: { box: 'bg-primary', text: 'text-foreground', tone: 'foreground' },
	secondary: { box: 'bg-raised', text: 'text-foreground', tone: 'foreground' },
	destructive: { box: 'bg-destructive', text: 'text-foreground', tone: 'foreground' },
	plain: { box: 'min-h-11 px-2', text: 'font-medium text-accent', tone: 'accent' },
	danger: { box: 'min-h-11 px-2', text: 'font-medium text-danger', tone: 'danger' },
};

/** `writes` marks a button that changes something on the server: it is disabled while offline. */
export function Button({
	label,
	icon,
	variant = 'primary',
	loading,
	disabled,
	writes,
	className,
	...props
}) {
	const { box, text, tone } = VARIANTS[variant];
	const unavailable = useBlockedOffline(writes) || Boolean(disabled);
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={Boolean(loading)}
			disabled={unavailable || Boolean(loading)}
			className={classes(
				'min-h-12 min-w-11 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70',
				box,
				unavailable && 'opacity-40',
				className,
			)}
			{...props}
		>
			{loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
			<Text className={classes('shrink text-center font-semibold', text)}>{label}</Text>
		</Pressable>
	);
}
