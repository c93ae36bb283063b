import { useMe } from '@/hooks/useMe';
import { shareLink } from '@/lib/shareLink';
import { Button } from './ui/Button';

/** Opens the share sheet with a ready message for patients. */
export function ShareLinkButton(props) {
	const me = useMe();
	return (
		<Button
			label="Compartir mi link"
			icon="share-outline"
			onPress={() => shareLink(me)}
			{...props}
		/>
	);
}
