import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { palette } from '@/constants/palette';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A slider between two step buttons, which are also how a screen reader or keyboard changes it. */
export function StepSlider({ label, unit, value, min, max, step, onChange }) {
	const subject = label.toLowerCase();
	const move = (by) => onChange(Math.min(max, Math.max(min, value + by)));
	return (
		<View className="gap-1">
			<View className="flex-row items-center justify-between gap-3">
				<Text className="flex-1">{label}</Text>
				<Text
					variant="headline"
					aria-live="polite"
					className="text-accent"
				>{`${value} ${unit}`}</Text>
			</View>
			<View className="flex-row items-center gap-3">
				<IconButton
					icon="remove"
					tone="foreground"
					className="bg-raised"
					label={`Reducir ${subject}`}
					disabled={value <= min}
					onPress={() => move(-step)}
				/>
				<View aria-hidden className="flex-1">
					<Slider
						style={{ height: 44 }}
						value={value}
						minimumValue={min}
						maximumValue={max}
						step={step}
						onValueChange={onChange}
						minimumTrackTintColor={palette.accent}
						maximumTrackTintColor={palette.outline}
						thumbTintColor={palette.foreground}
					/>
				</View>
				<IconButton
					icon="add"
					tone="foreground"
					className="bg-raised"
					label={`Aumentar ${subject}`}
					disabled={value >= max}
					onPress={() => move(step)}
				/>
			</View>
		</View>
	);
}
