import { Pressable, View } from 'react-native';
import { classes } from '@/lib/classes';

/** With `onPress` the whole card is one button. */
export function Card({ className, onPress, ...props }) {
	const box = classes('gap-3 rounded-lg bg-card p-4', onPress && 'active:bg-raised', className);
	if (onPress) return <Pressable role="button" className={box} onPress={onPress} {...props} />;
	return <View className={box} {...props} />;
}
