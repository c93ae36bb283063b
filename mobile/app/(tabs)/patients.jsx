import { Screen } from '@/components/ui/Screen';

export default function PatientsRoute() {
	return <Screen title="Pacientes" />;
}
