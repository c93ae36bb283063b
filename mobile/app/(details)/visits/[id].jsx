// Not "appointments": the router would take its first letters for the base path, "/app".
import { useLocalSearchParams } from 'expo-router';
import { AppointmentDetail } from '@/components/agenda/AppointmentDetail';

export default function AppointmentDetailRoute() {
	const { id } = useLocalSearchParams();
	return <AppointmentDetail key={id} id={id} />;
}
