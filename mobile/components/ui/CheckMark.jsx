import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon } from './Icon';

/** The picture of a checkbox, or with `round` of a radio button. */
export function CheckMark({ on, round }) {
	return (
		<View
			className={classes(
				'h-6 w-6 items-center justify-center border-2',
				round ? 'rounded-full' : 'rounded-md',
				on ? 'border-primary bg-primary' : 'border-outline',
			)}
		>
			{on && <Icon name="checkmark" size={16} tone="foreground" />}
		</View>
	);
}
