import { useMutation } from '@tanstack/react-query';
import { recordOutcome } from '@/api/appointments';
import { refreshAppointments } from '@/sync/refresh';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { FailureNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

const OUTCOMES = { completed: 'Asistió', no_show: 'No asistió' };
const QUESTION = '¿Asistió a la cita?';

/** Attended or no-show, once the appointment has begun. A mistake is mended by choosing the other. */
export function OutcomeChoice({ appointment: { id, status } }) {
	const { mutate, variables, isPending, error } = useMutation({
		scope: { id },
		mutationFn: (outcome) => recordOutcome(id, outcome),
		onSuccess: refreshAppointments,
	});
	return (
		<>
			<FailureNotice error={error} onRetry={() => mutate(variables)} />
			<Text variant="label">{QUESTION}</Text>
			<ChoiceGroup
				writes
				label={QUESTION}
				options={OUTCOMES}
				value={isPending ? variables : status}
				onChange={mutate}
			/>
		</>
	);
}
