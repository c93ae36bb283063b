import { Pressable, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { palette } from '@/constants/palette';
import { classes } from '@/lib/classes';
import { daysAfter, formatDay, mondayOf, weekOf } from '@/lib/days';
import { capitalized, counted } from '@/lib/words';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const COLUMN_WIDTH = 560;
const HEIGHT = 68;
const THEME = { calendarBackground: palette.background };
const WEEK_STYLE = { marginTop: 0, marginBottom: 0, paddingLeft: 4, paddingRight: 4 };
// The strip's height is fixed, so its text can grow only this much.
const CAPPED = { maxFontSizeMultiplier: 1.3 };

/** Only the week on show has a `marking`; its neighbours wait off screen for a swipe. */
function DayCell({ date, marking, onPress }) {
	const { selected, isToday, count } = marking ?? {};
	const name = formatDay(date.dateString, "EEE d 'de' MMMM");
	return (
		<Pressable
			role="button"
			aria-label={count ? `${name}, ${counted(count, 'cita')}` : name}
			aria-hidden={!marking}
			aria-current={selected ? 'date' : undefined}
			accessibilityState={{ selected }}
			tabIndex={marking ? 0 : -1}
			onPress={() => onPress(date)}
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

/**
 * A week of days to pick from, under its month. `counts` puts a dot under days with appointments,
 * and `children` sit beside the month. With `wholeWeek` no single day is shown as chosen.
 */
export function WeekStrip({ day, today, counts, wholeWeek, onChange, onDayPress, children }) {
	const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
	const marks = weekOf(day).map((each) => [
		each,
		{ selected: each === day && !wholeWeek, isToday: each === today, count: counts?.[each] },
	]);
	const arrow = (icon, label, step) => (
		<IconButton
			icon={icon}
			label={label}
			size={20}
			onPress={() => onChange(daysAfter(day, step))}
		/>
	);
	return (
		<View className="gap-1.5 border-b border-raised pt-1">
			<View className="flex-row items-center justify-between gap-1 pl-1 pr-4">
				<View className="shrink flex-row items-center">
					{arrow('chevron-back', 'Semana anterior', -7)}
					<Text className="shrink text-center font-semibold">
						{capitalized(formatDay(day, 'MMM yyyy'))}
					</Text>
					{arrow('chevron-forward', 'Semana siguiente', 7)}
				</View>
				{children}
			</View>
			{/* The library measures once and holds under a year each way, so it restarts with these. */}
			<CalendarProvider
				key={`${width} ${mondayOf(day).slice(0, 7)}`}
				date={day}
				onDateChanged={onChange}
				style={{ flex: 0, flexBasis: HEIGHT }}
			>
				<WeekCalendar
					hideDayNames
					firstDay={1}
					allowShadow={false}
					calendarWidth={width}
					calendarHeight={HEIGHT}
					theme={THEME}
					style={WEEK_STYLE}
					markedDates={Object.fromEntries(marks)}
					dayComponent={DayCell}
					onDayPress={onDayPress}
				/>
			</CalendarProvider>
		</View>
	);
}
