import { useMutation } from '@tanstack/react-query';
import { IconButton } from './ui/IconButton';

/** Pull to refresh never fires in a browser, and is hard to reach with a screen reader. */
export function RefreshButton({ onRefresh }) {
	const { mutate, isPending } = useMutation({ mutationFn: () => onRefresh() });
	return (
		<IconButton
			icon="refresh"
			label="Actualizar"
			size={22}
			loading={isPending}
			onPress={() => mutate()}
		/>
	);
}
