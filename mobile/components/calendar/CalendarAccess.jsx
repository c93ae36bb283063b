import { BulletPoint } from '../ui/BulletPoint';
import { Card } from '../ui/Card';

/** What is read and written, said before Google's own screen. */
export function CalendarAccess() {
	return (
		<Card className="gap-4">
			<BulletPoint
				icon="eye-outline"
				title="Qué leemos"
				text="Los eventos de tu calendario principal, para no ofrecer horas ocupadas. Tus pacientes nunca los ven."
			/>
			<BulletPoint
				icon="create-outline"
				title="Qué escribimos"
				text="Un evento por cita, con el nombre del paciente y la modalidad. Tus demás eventos no se tocan."
			/>
			<BulletPoint
				icon="checkbox-outline"
				title="En la pantalla de Google"
				text="Marca la casilla para ver y editar eventos. Puedes quitar el permiso cuando quieras."
			/>
		</Card>
	);
}
