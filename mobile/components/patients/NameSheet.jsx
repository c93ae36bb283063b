import { patientNameSchema } from '#schemas/patient';
import { savePatient } from '@/hooks/usePatientChange';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

export function NameSheet({ patient, onClose }) {
	const form = useSchemaForm(patientNameSchema, { name: patient.name ?? '' });
	return (
		<FormSheet
			title="Editar datos"
			form={form}
			save={(values) => savePatient(patient.id, values)}
			onClose={onClose}
		>
			<TextField
				form={form}
				name="name"
				label="Nombre"
				hint="El teléfono viene de WhatsApp y no se puede cambiar."
				autoCapitalize="words"
				autoCorrect={false}
			/>
		</FormSheet>
	);
}
