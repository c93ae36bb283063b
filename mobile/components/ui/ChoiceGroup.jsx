import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { useBlockedOffline } from '@/stores/connection';
import { Choice } from './Choice';

/** One of a few `options`, given as `{value: label}`, side by side. `writes` disables it offline. */
export function ChoiceGroup({ label, options, value, onChange, writes, className }) {
	const disabled = useBlockedOffline(writes);
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={classes('flex-row gap-2', disabled && 'opacity-40', className)}
		>
			{Object.entries(options).map(([option, text]) => (
				<Choice
					key={option}
					label={text}
					selected={option === value}
					disabled={disabled}
					onPress={() => onChange(option)}
					className="shrink grow"
				/>
			))}
		</View>
	);
}
