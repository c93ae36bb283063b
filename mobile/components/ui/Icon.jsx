import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '@/constants/palette';

/** A decorative Ionicon. `tone` is a key of the palette. */
export function Icon({ name, tone = 'muted', size = 20 }) {
	return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
