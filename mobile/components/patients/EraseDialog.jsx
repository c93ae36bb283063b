import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { erasePatient } from '@/api/patients';
import { notify } from '@/lib/notify';
import { patientLabel } from '@/lib/patientLabels';
import { counted } from '@/lib/words';
import { forgetPatient } from '@/sync/forgetPatient';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function consequences({ futureAppointments, noContact }) {
	const erased = 'Se borrarán para siempre sus datos, sus mensajes y sus citas.';
	if (futureAppointments === 0) return erased;
	const future = counted(futureAppointments, 'cita futura', 'citas futuras');
	const told = noContact
		? 'sin avisarle, porque pidió no recibir mensajes'
		: 'y le avisaremos por WhatsApp';
	return `${erased} Cancelaremos ${future} en tu calendario ${told}.`;
}

export function EraseDialog({ patient, onClose }) {
	const { mutate, isPending, error } = useMutation({
		mutationFn: () => erasePatient(patient.id),
		onSuccess() {
			// The screens behind this one may be this patient's too.
			router.dismissTo('/patients');
			forgetPatient({ patientId: patient.id, conversationId: patient.conversationId });
			notify('Paciente eliminado');
		},
	});
	return (
		<ConfirmDialog
			open
			title={`¿Eliminar a ${patientLabel(patient.name, patient.waPhone)}?`}
			message={consequences(patient)}
			confirmLabel="Sí, eliminar"
			loading={isPending}
			error={error}
			onConfirm={mutate}
			onClose={onClose}
		/>
	);
}
