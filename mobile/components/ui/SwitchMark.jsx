import { Switch, View } from 'react-native';
import { palette } from '@/constants/palette';

/** Only the picture of a switch: the row around it takes the tap and speaks to screen readers. */
export function SwitchMark({ on }) {
	return (
		<View aria-hidden pointerEvents="none">
			<Switch
				value={on}
				thumbColor={palette.foreground}
				trackColor={{ true: palette.primary, false: palette.outline }}
			/>
		</View>
	);
}
