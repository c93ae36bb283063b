import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';

/** The button of a `useCalendarConnect`. After a failure it names the cause and becomes Retry. */
export function ConnectButton({ connecting, label, variant }) {
	const { mutate, error, isPending } = connecting;
	return (
		<>
			<FailureNotice title="No se pudo conectar el calendario" error={error} />
			<Button
				label={error ? 'Reintentar' : label}
				variant={variant}
				loading={isPending}
				onPress={() => mutate()}
			/>
		</>
	);
}
