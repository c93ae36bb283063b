import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A three-dot button. Each of `actions` is a Row's props: title, icon, onPress, danger, writes. */
export function OverflowMenu({ label = 'Más opciones', actions }) {
	const [open, setOpen] = useState(false);
	const afterClosing = useRef(null);

	function choose(action) {
		setOpen(false);
		// iOS refuses to present a dialog or share sheet while this one is still leaving.
		if (Platform.OS === 'ios') afterClosing.current = action;
		else action();
	}

	function runChosen() {
		afterClosing.current?.();
		afterClosing.current = null;
	}

	return (
		<>
			<IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
			<BottomSheet open={open} title={label} onClose={() => setOpen(false)} onDismiss={runChosen}>
				{actions.map(({ onPress, ...row }) => (
					<Row key={row.title} trailing={null} onPress={() => choose(onPress)} {...row} />
				))}
			</BottomSheet>
		</>
	);
}
