import { Stack } from 'expo-router';
import { NO_HEADER } from '@/constants/navigation';

export default function DetailsLayout() {
	return <Stack screenOptions={NO_HEADER} />;
}
