import { Pressable } from 'react-native';
import { classes } from '@/lib/classes';
import { tapFeedback } from '@/lib/tapFeedback';
import { Icon } from './Icon';
import { Text } from './Text';

/** One of several options side by side: a filter, a preset, a time. `role` is radio or checkbox. */
export function Choice({ label, icon, selected, onPress, role = 'radio', className, ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={selected}
			onPress={() => {
				tapFeedback();
				onPress();
			}}
			className={classes(
				'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-lg px-3 py-1 active:opacity-70',
				selected ? 'bg-primary' : 'bg-raised',
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} size={18} tone="foreground" />}
			<Text className="shrink text-center text-[15px] font-medium">{label}</Text>
		</Pressable>
	);
}
