import { View } from 'react-native';
import { Text } from './Text';

/** A screen's large title, with the line that explains it. */
export function Heading({ title, lead, centered }) {
	const align = centered ? 'text-center' : '';
	return (
		<View className="gap-1">
			<Text role="heading" variant="display" className={align}>
				{title}
			</Text>
			<Text className={`text-muted ${align}`}>{lead}</Text>
		</View>
	);
}
