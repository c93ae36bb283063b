import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { deleteAccount, fetchDeletionImpact } from '@/api/account';
import { notify } from '@/lib/notify';
import { counted } from '@/lib/words';
import { endSession } from '@/stores/session';
import { BulletPoint } from '../ui/BulletPoint';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { FailureNotice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

const WORD = 'ELIMINAR';
const PROMPT = `Escribe ${WORD} para confirmar`;

function Impact({ patients, futureAppointments }) {
	return (
		<Card className="gap-4">
			<BulletPoint
				icon="trash-outline"
				tone="danger"
				title="No se puede deshacer"
				text={`Se borran tu perfil, tus conversaciones y ${counted(patients, 'paciente')}. Tu link deja de funcionar y retiramos nuestro acceso a tu Google Calendar.`}
			/>
			{futureAppointments > 0 && (
				<BulletPoint
					icon="calendar-outline"
					tone="danger"
					title={`Tienes ${counted(futureAppointments, 'cita futura', 'citas futuras')}`}
					text="Sus eventos se quedan en tu Google Calendar, pero tus pacientes no recibirán aviso ni recordatorios. Si quieres avisarles, cancela antes sus citas desde la Agenda."
				/>
			)}
			<BulletPoint
				icon="card-outline"
				tone="warning"
				title="Tu suscripción no se cancela sola"
				text="Cancélala en la tienda para que no te sigan cobrando."
			/>
			<ManageSubscriptionButton />
		</Card>
	);
}

export function DeleteAccount() {
	const impact = useQuery({
		queryKey: ['deletion-impact'],
		queryFn: fetchDeletionImpact,
		gcTime: 0,
	});
	const [typed, setTyped] = useState('');
	const { mutate, isPending, error } = useMutation({
		mutationFn: deleteAccount,
		async onSuccess() {
			await endSession();
			notify('Eliminamos tu cuenta');
		},
	});
	const confirmed = impact.isSuccess && typed.trim().toUpperCase() === WORD;
	return (
		<Screen title="Eliminar cuenta" back="/">
			<QueryState query={impact}>{(counts) => <Impact {...counts} />}</QueryState>
			<Field label={PROMPT}>
				<Input
					label={PROMPT}
					value={typed}
					onChangeText={setTyped}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
			</Field>
			<FailureNotice error={error} />
			<Button
				label="Eliminar mi cuenta"
				variant="destructive"
				writes
				disabled={!confirmed}
				loading={isPending}
				onPress={() => mutate()}
			/>
		</Screen>
	);
}
