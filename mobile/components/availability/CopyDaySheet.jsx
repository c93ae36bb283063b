import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { WEEKDAY_NAMES } from '#schemas/availability';
import { MONDAY_FIRST } from '@/lib/weeklyHours';
import { capitalized } from '@/lib/words';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { SwitchRow } from '../ui/SwitchRow';

/** Asks which days take the hours of `source`. The other working days start ticked. */
export function CopyDaySheet({ source, workingDays, onCopy, onClose }) {
	const [targets, setTargets] = useState(workingDays.filter((day) => day !== source));
	const mark = (day, on) =>
		setTargets(on ? [...targets, day] : targets.filter((other) => other !== day));
	return (
		<BottomSheet open title={`Copiar el ${WEEKDAY_NAMES[source]} a`} onClose={onClose}>
			<ScrollView>
				{MONDAY_FIRST.filter((day) => day !== source).map((day) => (
					<SwitchRow
						key={day}
						role="checkbox"
						title={capitalized(WEEKDAY_NAMES[day])}
						value={targets.includes(day)}
						trailing={<CheckMark on={targets.includes(day)} />}
						onChange={(on) => mark(day, on)}
					/>
				))}
			</ScrollView>
			<View className="px-4 py-2">
				<Button
					label="Copiar horario"
					disabled={targets.length === 0}
					onPress={() => onCopy(targets)}
				/>
			</View>
		</BottomSheet>
	);
}
