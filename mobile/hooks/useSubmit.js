import { useMutation } from '@tanstack/react-query';

/**
 * Sends a form's checked values. A refusal that names a field appears beside that field; any other
 * failure is `error`. What was typed stays either way.
 */
export function useSubmit(form, save, onSaved) {
	const namesField = (error) => Object.hasOwn(form.getValues(), error.field ?? '');
	const { mutate, isPending, error } = useMutation({
		mutationFn: (values) => save(values),
		onSuccess: (result) => onSaved?.(result),
		onError(failure) {
			if (!namesField(failure)) return;
			form.setError(failure.field, { message: failure.message }, { shouldFocus: true });
		},
	});
	return {
		submit: form.handleSubmit((values) => isPending || mutate(values)),
		saving: isPending,
		error: error && !namesField(error) ? error : null,
	};
}
