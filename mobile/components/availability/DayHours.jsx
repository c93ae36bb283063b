import { Pressable, View } from 'react-native';
import { WEEKDAY_NAMES, windowProblem } from '#schemas/availability';
import { tapFeedback } from '@/lib/tapFeedback';
import { addRange, openDay, timeLabel, withoutDay } from '@/lib/weeklyHours';
import { capitalized } from '@/lib/words';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SwitchMark } from '../ui/SwitchMark';
import { Text } from '../ui/Text';
import { RangeEditor } from './RangeEditor';

const summaryOf = (ranges) =>
	ranges
		.map(({ range }) => `${timeLabel(range.start)}\u00A0a\u00A0${timeLabel(range.end)}`)
		.join(' y ') || 'Sin consulta';

/** A day's line, which unfolds into its ranges. A day with a problem stays unfolded. */
export function DayHours({ weekday, availability, unfolded, onUnfold, onChange, onCopy }) {
	const { windows } = availability;
	const day = WEEKDAY_NAMES[weekday];
	const ranges = windows.flatMap((range, index) =>
		range.weekday === weekday ? { range, index, problem: windowProblem(availability, index) } : [],
	);
	const working = ranges.length > 0;
	const open = working && (unfolded || ranges.some(({ problem }) => problem));

	function setWorking(on) {
		tapFeedback();
		onChange(on ? openDay(windows, weekday) : withoutDay(windows, weekday));
		onUnfold(on);
	}

	return (
		<View>
			<View className="flex-row">
				<Pressable
					role="switch"
					aria-label={`Atiendo el ${day}`}
					aria-checked={working}
					onPress={() => setWorking(!working)}
					className="justify-center pl-4 pr-3 active:opacity-70"
				>
					<SwitchMark on={working} />
				</Pressable>
				<Pressable
					role="button"
					aria-expanded={open}
					onPress={() => (working ? onUnfold(!open) : setWorking(true))}
					className="min-h-14 flex-1 flex-row items-center gap-2 py-1.5 pr-4 active:opacity-70"
				>
					<View className="flex-1">
						<Text>{capitalized(day)}</Text>
						<Text variant="secondary">{summaryOf(ranges)}</Text>
					</View>
					{working && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />}
				</Pressable>
			</View>
			{open && (
				<View className="gap-2 pb-1 pl-4 pr-2 pt-1">
					{ranges.map(({ range, index, problem }, place) => (
						<RangeEditor
							key={place}
							name={`horario ${place + 1} del ${day}`}
							range={range}
							problem={problem}
							onChange={(changed) =>
								onChange(windows.map((other, at) => (at === index ? changed : other)))
							}
							onRemove={() => onChange(windows.filter((_, at) => at !== index))}
						/>
					))}
					<View className="-ml-2 flex-row flex-wrap justify-between">
						<Button
							label="Agregar"
							aria-label={`Agregar horario al ${day}`}
							icon="add"
							variant="plain"
							onPress={() => onChange(addRange(windows, weekday))}
						/>
						<Button
							label="Copiar a…"
							aria-label={`Copiar a otros días el horario del ${day}`}
							icon="copy-outline"
							variant="plain"
							onPress={onCopy}
						/>
					</View>
				</View>
			)}
		</View>
	);
}
