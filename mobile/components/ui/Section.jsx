import { Children } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A card of rows with a line between each two, an optional title above and a note below. */
export function Section({ title, note, children }) {
	return (
		<View className="gap-2">
			{title && (
				<Text role="heading" aria-level={2} variant="label" className="px-4">
					{title}
				</Text>
			)}
			<View className="overflow-hidden rounded-lg bg-card">
				{Children.toArray(children).map((row, index) => (
					<View key={row.key}>
						{index > 0 && <View className="ml-4 h-px bg-raised" />}
						{row}
					</View>
				))}
			</View>
			{note && (
				<Text variant="caption" className="px-4">
					{note}
				</Text>
			)}
		</View>
	);
}
