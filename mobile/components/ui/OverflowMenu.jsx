import { useState } from 'react';
import { useAfterDismissal } from '@/hooks/useAfterDismissal';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A three-dot button. Each of `actions` is a Row's props: title, icon, onPress, danger, writes. */
export function OverflowMenu({ label = 'Más opciones', actions }) {
	const [open, setOpen] = useState(false);
	const { afterDismissal, onDismiss } = useAfterDismissal();

	function choose(action) {
		setOpen(false);
		afterDismissal(action);
	}

	return (
		<>
			<IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
			<BottomSheet open={open} title={label} onClose={() => setOpen(false)} onDismiss={onDismiss}>
				{actions.map(({ onPress, ...row }) => (
					<Row key={row.title} trailing={null} onPress={() => choose(onPress)} {...row} />
				))}
			</BottomSheet>
		</>
	);
}
