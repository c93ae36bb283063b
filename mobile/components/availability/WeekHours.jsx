import { useState } from 'react';
import { View } from 'react-native';
import { copyDay, MONDAY_FIRST, PRESETS, sameHours } from '@/lib/weeklyHours';
import { Choice } from '../ui/Choice';
import { FieldError } from '../ui/Field';
import { Section } from '../ui/Section';
import { CopyDaySheet } from './CopyDaySheet';
import { DayHours } from './DayHours';

export function WeekHours({ availability, onChange }) {
	const { windows } = availability;
	const [unfolded, setUnfolded] = useState(null);
	const [copying, setCopying] = useState(null);

	function copyTo(targets) {
		onChange(copyDay(windows, copying, targets));
		setCopying(null);
	}

	return (
		<View className="gap-3">
			<View role="radiogroup" aria-label="Horarios comunes" className="flex-row flex-wrap gap-2">
				{PRESETS.map((preset) => (
					<Choice
						key={preset.label}
						label={preset.label}
						className="grow px-2"
						selected={sameHours(windows, preset.windows)}
						onPress={() => onChange(preset.windows)}
					/>
				))}
			</View>
			<Section>
				{MONDAY_FIRST.map((weekday) => (
					<DayHours
						key={weekday}
						weekday={weekday}
						availability={availability}
						unfolded={unfolded === weekday}
						onUnfold={(open) => setUnfolded(open ? weekday : null)}
						onCopy={() => setCopying(weekday)}
						onChange={(changed) => {
							// A day that was open for its problem must not fold under the finger that fixes it.
							setUnfolded(weekday);
							onChange(changed);
						}}
					/>
				))}
			</Section>
			{windows.length === 0 && <FieldError message="Activa al menos un día." />}
			{copying !== null && (
				<CopyDaySheet
					source={copying}
					workingDays={[...new Set(windows.map((window) => window.weekday))]}
					onCopy={copyTo}
					onClose={() => setCopying(null)}
				/>
			)}
		</View>
	);
}
