import { useWatch } from 'react-hook-form';
import { availabilitySchema } from '#schemas/availability';
import { saveAvailability } from '@/api/availability';
import { reloadMe, useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { formatInstant } from '@/lib/dates';
import { AvailabilityFields } from '../availability/AvailabilityFields';
import { useSlotPreview } from '../availability/useSlotPreview';
import { Text } from '../ui/Text';
import { SaveStepButton } from './SaveStepButton';
import { StepFrame } from './StepFrame';

/** The server counts the step as done, and the gate moves on once it has read that. */
async function finishOnboarding(availability) {
	await saveAvailability(availability);
	await reloadMe({ throwOnError: true });
}

/** The full preview is at the end of a long form, so its first slot stays in sight here. */
function firstSlotLine(slots, timezone) {
	if (!slots) return 'Puedes cambiarlos después en Ajustes.';
	if (slots.length === 0) return 'Así no queda ningún horario libre.';
	return `Primer horario libre: ${formatInstant(slots[0].start, timezone, 'EEEE d, H:mm')}`;
}

export function HoursStep({ form, onBack }) {
	const submission = useSubmit(form, finishOnboarding);
	const { timezone } = useMe();
	const availability = useWatch({ control: form.control });
	const { slots } = useSlotPreview(availability);
	const valid = availabilitySchema.safeParse(availability).success;
	const footer = (
		<>
			<Text variant="secondary" className="text-center">
				{valid ? firstSlotLine(slots, timezone) : 'Corrige lo marcado en rojo para terminar.'}
			</Text>
			<SaveStepButton label="Terminar" submission={submission} disabled={!valid} />
		</>
	);
	return (
		<StepFrame
			number={3}
			title="Tus horarios"
			lead="Elige uno para empezar y toca un día para ajustarlo."
			onBack={onBack}
			footer={footer}
		>
			<AvailabilityFields form={form} />
		</StepFrame>
	);
}
