import { useMutation } from '@tanstack/react-query';
import { updatePatient } from '@/api/patients';
import { notifyFailure } from '@/lib/notify';
import { refresh, refreshAppointments, refreshPatients } from '@/sync/refresh';

export async function savePatient(id, changes) {
	await updatePatient(id, changes);
	await Promise.all([
		refreshPatients(),
		refreshAppointments(),
		refresh(['inbox'], ['conversation']),
	]);
}

/** For a change made with one tap, which has no form to show a failure in. */
export function usePatientChange(id) {
	const change = useMutation({
		scope: { id },
		mutationFn: (changes) => savePatient(id, changes),
		onError: (error, changes) => notifyFailure(error.message, () => change.mutate(changes)),
	});
	return change;
}
