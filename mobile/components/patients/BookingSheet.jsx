import { useState } from 'react';
import { MODE_LABELS } from '#schemas/appointment';
import { bookAppointment } from '@/api/appointments';
import { useMe } from '@/hooks/useMe';
import { TimePickerSheet } from '../agenda/TimePickerSheet';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Text } from '../ui/Text';

export function BookingSheet({ patient, onClose }) {
	const { modes } = useMe();
	const [mode, setMode] = useState(modes[0]);
	return (
		<TimePickerSheet
			title="Nueva cita"
			confirmLabel="Agendar"
			save={(time) => bookAppointment({ ...time, patientId: patient.id, mode })}
			done="Cita agendada."
			onClose={onClose}
		>
			<Text className="text-muted">{`Para ${patient.name}.`}</Text>
			{modes.length > 1 && (
				<ChoiceGroup label="Modalidad" options={MODE_LABELS} value={mode} onChange={setMode} />
			)}
		</TimePickerSheet>
	);
}
