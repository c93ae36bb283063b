import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Text } from './Text';

const TONES = {
	neutral: ['bg-raised', 'text-muted'],
	accent: ['bg-accent-soft', 'text-accent'],
	success: ['bg-success-soft', 'text-success'],
	warning: ['bg-warning-soft', 'text-warning'],
	danger: ['bg-danger-soft', 'text-danger'],
	alert: ['bg-destructive', 'text-foreground'],
};

/** A short word of state. */
export function Chip({ label, tone = 'neutral', className }) {
	const [box, text] = TONES[tone];
	return (
		<View className={classes('self-start rounded-full px-2.5 py-0.5', box, className)}>
			<Text variant="caption" className={classes('font-semibold', text)}>
				{label}
			</Text>
		</View>
	);
}
