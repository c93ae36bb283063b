import { View } from 'react-native';
import { classes } from '@/lib/classes';

// The web's Switch holds an input, which would be a second control inside the row.
export function SwitchMark({ on }) {
	return (
		<View
			className={classes(
				'h-[30px] w-[50px] rounded-full p-0.5',
				on ? 'items-end bg-primary' : 'bg-outline',
			)}
		>
			<View className="h-[26px] w-[26px] rounded-full bg-foreground" />
		</View>
	);
}
