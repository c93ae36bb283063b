import { useWatch } from 'react-hook-form';
import { AVAILABILITY_LIMITS } from '#schemas/availability';
import { Card } from '../ui/Card';
import { StepSlider } from '../ui/StepSlider';
import { SlotPreview } from './SlotPreview';
import { WeekHours } from './WeekHours';

const MINUTE_FIELDS = { slotMinutes: 'Duración de la cita', bufferMinutes: 'Descanso entre citas' };

/** The hours form of both Onboarding and Settings. Its children go just above the preview. */
export function AvailabilityFields({ form, children }) {
	const availability = useWatch({ control: form.control });
	const setter = (name) => (value) =>
		form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
	return (
		<>
			<WeekHours availability={availability} onChange={setter('windows')} />
			<Card className="gap-4">
				{Object.entries(MINUTE_FIELDS).map(([name, label]) => (
					<StepSlider
						key={name}
						label={label}
						unit="min"
						step={5}
						min={AVAILABILITY_LIMITS[name].min}
						max={AVAILABILITY_LIMITS[name].max}
						value={availability[name]}
						onChange={setter(name)}
					/>
				))}
			</Card>
			{children}
			<SlotPreview availability={availability} />
		</>
	);
}
