import { View } from 'react-native';
// Not WeekCalendar, the pager around it. That one measures once, so it must be remounted (and goes
// blank) at each new width, and it can come to rest on another week than the chosen day's.
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { palette } from '@/constants/palette';
import { daysAfter, formatDay, weekOf } from '@/lib/days';
import { capitalized } from '@/lib/words';
import { IconButton } from '../ui/IconButton';
import { SideSwipe } from '../ui/SideSwipe';
import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

const THEME = { calendarBackground: palette.background };
const WEEK_STYLE = { marginTop: 0, marginBottom: 4, paddingLeft: 4, paddingRight: 4 };

/**
 * A week of days to pick from, under its month. `counts` puts a dot under days with appointments,
 * and `children` sit beside the month. With `wholeWeek` no single day is shown as chosen.
 */
export function WeekStrip({
	day,
	today,
	counts,
	wholeWeek,
	onChange,
	onDayPress = onChange,
	children,
}) {
	const marks = weekOf(day).map((each) => [
		each,
		{ selected: each === day && !wholeWeek, isToday: each === today, count: counts?.[each] },
	]);
	const turn = (weeks) => onChange(daysAfter(day, 7 * weeks));
	return (
		<View className="gap-1.5 border-b border-raised pt-1">
			<View className="flex-row items-center justify-between gap-1 pl-1 pr-4">
				<View className="shrink flex-row items-center">
					<IconButton
						icon="chevron-back"
						label="Semana anterior"
						size={20}
						onPress={() => turn(-1)}
					/>
					<Text className="shrink text-center font-semibold">
						{capitalized(formatDay(day, 'MMM yyyy'))}
					</Text>
					<IconButton
						icon="chevron-forward"
						label="Semana siguiente"
						size={20}
						onPress={() => turn(1)}
					/>
				</View>
				{children}
			</View>
			<SideSwipe onSwipe={turn}>
				<Week
					current={day}
					firstDay={1}
					theme={THEME}
					style={WEEK_STYLE}
					markedDates={Object.fromEntries(marks)}
					dayComponent={DayCell}
					onDayPress={onDayPress}
				/>
			</SideSwipe>
		</View>
	);
}
