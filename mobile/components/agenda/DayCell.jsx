import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';
import { formatDay } from '@/lib/days';
import { counted } from '@/lib/words';
import { Text } from '../ui/Text';

// Seven days share a line, so their text can grow only this much.
const CAPPED = { maxFontSizeMultiplier: 1.3 };

/** A day of the week strip, with the props that react-native-calendars gives a `dayComponent`. */
export function DayCell({ date, marking: { selected, isToday, count }, onPress }) {
	const name = formatDay(date.dateString, "EEE d 'de' MMMM");
	return (
		<Pressable
			role="button"
			aria-label={count ? `${name}, ${counted(count, 'cita')}` : name}
			aria-current={selected ? 'date' : undefined}
			accessibilityState={{ selected }}
			onPress={() => onPress(date.dateString)}
			className="items-center gap-0.5 self-stretch active:opacity-60"
		>
			<Text variant="caption" {...CAPPED}>
				{formatDay(date.dateString, 'EEE')}
			</Text>
			<View
				className={classes(
					'h-9 w-9 items-center justify-center rounded-full',
					selected && 'bg-primary',
				)}
			>
				<Text variant="headline" className={isToday && !selected && 'text-accent'} {...CAPPED}>
					{date.day}
				</Text>
			</View>
			<View className={classes('h-1 w-1 rounded-full', count > 0 && 'bg-accent')} />
		</Pressable>
	);
}
