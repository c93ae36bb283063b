import { useRef, useState } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import { BottomSheet } from './BottomSheet';
import { FIELD_BOX } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const SPACE_ABOVE_CHOSEN = 130;

function Options({ label, options, value, onPick }) {
	const list = useRef(null);
	const reveal = ({ nativeEvent }) =>
		list.current?.scrollTo({
			y: Math.max(0, nativeEvent.layout.y - SPACE_ABOVE_CHOSEN),
			animated: false,
		});
	return (
		<ScrollView ref={list} role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const chosen = option.value === value;
				return (
					<View key={option.value} onLayout={chosen ? reveal : undefined}>
						<Row
							role="radio"
							aria-checked={chosen}
							title={option.label}
							trailing={chosen && <Icon name="checkmark" tone="accent" />}
							onPress={() => onPick(option.value)}
						/>
					</View>
				);
			})}
		</ScrollView>
	);
}

/** Picks one of `options`, each `{value, label}`, from a sheet. `compact` drops the arrow. */
export function Select({
	label,
	title = label,
	options,
	value,
	onChange,
	placeholder,
	invalid,
	compact,
	className,
	ref,
}) {
	const [open, setOpen] = useState(false);
	const shown = options.find((option) => option.value === value)?.label;

	function pick(picked) {
		setOpen(false);
		onChange(picked);
	}

	return (
		<>
			<Pressable
				ref={ref}
				role="button"
				aria-label={`${label}: ${shown ?? placeholder}`}
				onPress={() => {
					Keyboard.dismiss();
					setOpen(true);
				}}
				className={classes(
					FIELD_BOX,
					'flex-row items-center gap-2 py-2 active:opacity-70',
					compact && 'min-h-11 px-1',
					invalid && 'border-danger',
					className,
				)}
			>
				<Text className={classes('flex-1', !shown && 'text-muted', compact && 'text-center')}>
					{shown ?? placeholder}
				</Text>
				{!compact && <Icon name="chevron-down" size={18} />}
			</Pressable>
			<BottomSheet open={open} title={title} onClose={() => setOpen(false)}>
				<Options label={label} options={options} value={value} onPick={pick} />
			</BottomSheet>
		</>
	);
}
