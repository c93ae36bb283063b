import { useMutation } from '@tanstack/react-query';
import { notify, notifyFailure } from '@/lib/notify';
import { refreshAppointments } from '@/sync/refresh';

/** A booking, move or cancellation. It ends by saying `done`, and whether the patient was told. */
export const useAppointmentChange = ({ change, done, onDone }) =>
	useMutation({
		mutationFn: (variables) => change(variables),
		async onSuccess({ notice }) {
			await refreshAppointments();
			onDone();
			if (notice !== 'withheld') return notify(`${done} Le avisamos por WhatsApp.`);
			return notifyFailure(`${done} No le avisamos: pidió no recibir mensajes.`);
		},
		// A refusal means that the screen was out of date, and a timeout may have been saved.
		onError: () => void refreshAppointments(),
	});
