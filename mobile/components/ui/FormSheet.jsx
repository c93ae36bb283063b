import { useFormState } from 'react-hook-form';
import { useSubmit } from '@/hooks/useSubmit';
import { notify } from '@/lib/notify';
import { EditSheet } from './EditSheet';

/** An EditSheet around a `useSchemaForm`: it calls `save(values)`, says so and closes. */
export function FormSheet({ form, save, onClose, ...props }) {
	const { isValid, isDirty } = useFormState({ control: form.control });
	const { submit, saving, error } = useSubmit(form, save, () => {
		onClose();
		notify('Cambios guardados');
	});
	return (
		<EditSheet
			valid={isValid}
			dirty={isDirty}
			saving={saving}
			error={error}
			onConfirm={submit}
			onClose={onClose}
			{...props}
		/>
	);
}
