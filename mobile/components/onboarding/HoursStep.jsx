import { useWatch } from 'react-hook-form';
import { availabilitySchema } from '#schemas/availability';
import { saveAvailability } from '@/api/availability';
import { reloadMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { AvailabilityFields } from '../availability/AvailabilityFields';
import { Text } from '../ui/Text';
import { SaveStepButton } from './SaveStepButton';
import { StepFrame } from './StepFrame';

/** The server counts the step as done, and the gate moves on once it has read that. */
async function finishOnboarding(availability) {
	await saveAvailability(availability);
	await reloadMe({ throwOnError: true });
}

export function HoursStep({ form, onBack }) {
	const submission = useSubmit(form, finishOnboarding);
	const valid = availabilitySchema.safeParse(useWatch({ control: form.control })).success;
	const footer = (
		<>
			{!valid && (
				<Text variant="secondary" className="text-center">
					Corrige lo marcado en rojo para terminar.
				</Text>
			)}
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
