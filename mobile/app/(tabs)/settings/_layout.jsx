import { Stack } from 'expo-router';
import { NO_HEADER } from '@/constants/navigation';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout() {
	return <Stack screenOptions={NO_HEADER} />;
}
