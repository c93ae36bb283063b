import { ActivityIndicator } from 'react-native';
import { palette } from '@/constants/palette';

export function Spinner({ tone = 'muted', size }) {
	return <ActivityIndicator aria-label="Cargando" color={palette[tone]} size={size} />;
}
