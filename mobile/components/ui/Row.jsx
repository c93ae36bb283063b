import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';
import { useBlockedOffline } from '@/stores/connection';
import { Icon } from './Icon';
import { Text } from './Text';

const BOX = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

/**
 * A line of a Section. With `onPress` it is a button and ends in a chevron, unless `trailing` says
 * what it ends in. `writes` disables it while offline.
 */
export function Row({ icon, title, detail, danger, trailing, onPress, writes, ...props }) {
	const unavailable = useBlockedOffline(writes);
	const content = (
		<>
			{icon && <Icon name={icon} size={22} tone={danger ? 'danger' : 'accent'} />}
			<View className="flex-1">
				<Text className={danger && 'text-danger'}>{title}</Text>
				{detail ? <Text variant="secondary">{detail}</Text> : null}
			</View>
			{trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
		</>
	);
	if (!onPress) return <View className={BOX}>{content}</View>;
	return (
		<Pressable
			role="button"
			disabled={unavailable}
			onPress={onPress}
			className={classes(BOX, 'active:bg-raised', unavailable && 'opacity-40')}
			{...props}
		>
			{content}
		</Pressable>
	);
}
