import { useLocalSearchParams } from 'expo-router';
import { PatientDetail } from '@/components/patients/PatientDetail';

export default function PatientDetailRoute() {
	const { id } = useLocalSearchParams();
	return <PatientDetail key={id} id={id} />;
}
