import { useState } from 'react';
import { View } from 'react-native';
import { cancelAppointment, moveAppointment } from '@/api/appointments';
import { useAppointmentChange } from '@/hooks/useAppointmentChange';
import { dayAndTime, dayOf } from '@/lib/days';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';
import { TimePickerSheet } from './TimePickerSheet';

/** Move and Cancel, for an appointment that is still ahead. */
export function ChangeButtons({ appointment: { id, patientName, start }, timezone }) {
	const [open, setOpen] = useState(null);
	const close = () => setOpen(null);
	const cancelling = useAppointmentChange({
		change: () => cancelAppointment(id),
		done: 'Cita cancelada.',
		onDone: close,
	});
	const when = dayAndTime(start, timezone);

	function askToCancel() {
		cancelling.reset();
		setOpen('cancel');
	}

	return (
		<View className="flex-row-reverse gap-2">
			<Button label="Mover" writes className="flex-1" onPress={() => setOpen('move')} />
			<Button
				label="Cancelar cita"
				variant="danger"
				writes
				className="flex-1"
				onPress={askToCancel}
			/>
			{open === 'move' && (
				<TimePickerSheet
					title="Mover cita"
					firstDay={dayOf(start, timezone)}
					appointmentId={id}
					save={(time) => moveAppointment(id, time)}
					done="Cita movida."
					onClose={close}
				>
					<Text className="text-muted">{`${patientName} tiene cita el ${when}.`}</Text>
				</TimePickerSheet>
			)}
			<ConfirmDialog
				open={open === 'cancel'}
				title="¿Cancelar esta cita?"
				message={`La cita del ${when} se quitará de tu calendario. Avisaremos a ${patientName} por WhatsApp, salvo que haya pedido no recibir mensajes.`}
				confirmLabel="Sí, cancelar"
				loading={cancelling.isPending}
				error={cancelling.error}
				onConfirm={cancelling.mutate}
				onClose={close}
			/>
		</View>
	);
}
