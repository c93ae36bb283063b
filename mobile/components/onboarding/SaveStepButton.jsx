import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';

/** A step's main button for a `useSubmit`. After a failure it names the cause and becomes Retry. */
export function SaveStepButton({ label, submission: { submit, saving, error }, disabled }) {
	return (
		<>
			<FailureNotice title="No se pudo guardar" error={error} />
			<Button
				label={error?.transient ? 'Reintentar' : label}
				writes
				disabled={disabled}
				loading={saving}
				onPress={submit}
			/>
		</>
	);
}
