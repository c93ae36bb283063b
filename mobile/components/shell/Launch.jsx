import { useSignOut } from '@/hooks/useSignOut';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

/** What shows until the account has been read, or when it cannot be. */
export function Launch({ error, onRetry }) {
	const signOut = useSignOut();
	return (
		<Screen className="justify-center">
			{error ? (
				<EmptyState
					icon="cloud-offline-outline"
					title="No se pudo abrir tu cuenta"
					message={error.message}
				>
					<Button label="Reintentar" onPress={() => onRetry()} />
					<Button
						label="Cerrar sesión"
						variant="plain"
						loading={signOut.isPending}
						onPress={() => signOut.mutate()}
					/>
				</EmptyState>
			) : (
				<Spinner size="large" />
			)}
		</Screen>
	);
}
