import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** In a browser, Google's popup ends here for the moment before the app closes it. */
export default function OAuthReturnRoute() {
	return (
		<Screen>
			<EmptyState
				icon="return-down-back-outline"
				title="Regresa a Citas"
				message="Ya puedes cerrar esta ventana."
			/>
		</Screen>
	);
}
