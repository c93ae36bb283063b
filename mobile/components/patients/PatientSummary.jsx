import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { usePatientChange } from '@/hooks/usePatientChange';
import { longDate } from '@/lib/dates';
import { fullPhone } from '@/lib/patientLabels';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { BookingSheet } from './BookingSheet';

function Contact({ patient }) {
	const [booking, setBooking] = useState(false);
	return (
		<Card>
			<View className="gap-1">
				<Text role="heading" aria-level={2} variant="title">
					{patient.name ?? 'Sin nombre'}
				</Text>
				<Text selectable className="text-muted">
					{fullPhone(patient.waPhone)}
				</Text>
			</View>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Ver conversación"
					variant="secondary"
					className="grow"
					onPress={() => router.push(`/conversations/${patient.conversationId}`)}
				/>
				{patient.name && (
					<Button label="Nueva cita" writes className="grow" onPress={() => setBooking(true)} />
				)}
			</View>
			{booking && <BookingSheet patient={patient} onClose={() => setBooking(false)} />}
		</Card>
	);
}

function Privacy({ patient: { id, consentAt, noContact }, timezone }) {
	const change = usePatientChange(id);
	return (
		<Section
			title="Privacidad"
			note="Para exportar, corregir o eliminar sus datos (derechos ARCO), abre el menú de arriba."
		>
			<Row
				title={consentAt ? 'Aceptó el aviso de privacidad' : 'Sin consentimiento'}
				detail={
					consentAt
						? longDate(consentAt, timezone)
						: 'No guardamos su nombre ni agendamos hasta que acepte el aviso.'
				}
			/>
			<SwitchRow
				writes
				title="No contactar"
				detail="Detiene sus recordatorios y avisos."
				value={change.isPending ? change.variables.noContact : noContact}
				onChange={(value) => change.mutate({ noContact: value })}
			/>
		</Section>
	);
}

/** What a patient's screen says above their history. */
export function PatientSummary({ patient, timezone }) {
	return (
		<View className="gap-4">
			<Contact patient={patient} />
			<Privacy patient={patient} timezone={timezone} />
			<Text role="heading" aria-level={2} variant="label" className="px-4">
				Citas
			</Text>
		</View>
	);
}
