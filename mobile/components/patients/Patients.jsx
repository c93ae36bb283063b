import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { NAME_LENGTH } from '#schemas/patient';
import { fetchPatients } from '@/api/patients';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { maskedPhone } from '@/lib/patientLabels';
import { RefreshButton } from '../RefreshButton';
import { ShareLinkButton } from '../ShareLinkButton';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const PatientCard = memo(function PatientCard({ patient }) {
	const { id, name, waPhone, consentAt, noContact } = patient;
	return (
		<Card className="flex-row items-center py-3" onPress={() => router.push(`/patients/${id}`)}>
			<View className="flex-1 gap-1">
				<Text variant="headline" numberOfLines={2}>
					{name ?? 'Sin nombre'}
				</Text>
				<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
					<Text variant="secondary">{maskedPhone(waPhone)}</Text>
					{!consentAt && <Chip label="Sin consentimiento" tone="warning" />}
					{noContact && <Chip label="No contactar" />}
				</View>
			</View>
			<Icon name="chevron-forward" size={18} />
		</Card>
	);
});

const NO_MATCHES = (
	<EmptyState
		icon="search-outline"
		title="Sin resultados"
		message="Prueba con otra parte del nombre o del teléfono."
	/>
);

const NO_PATIENTS = (
	<EmptyState
		icon="people-outline"
		title="Sin pacientes"
		message="Aparecerán aquí cuando escriban a tu asistente."
	>
		<ShareLinkButton />
	</EmptyState>
);

export function Patients() {
	const [typed, setTyped] = useState('');
	const search = useDebounced(typed.trim());
	const query = usePagedQuery({
		queryKey: ['patients', search],
		fetchPage: (cursor) => fetchPatients({ q: search || undefined, cursor }),
		placeholderData: keepPreviousData,
	});
	return (
		<Screen
			title="Pacientes"
			inTabs
			scroll={false}
			right={<RefreshButton onRefresh={query.refetch} />}
		>
			<View className="px-4 py-1">
				<Input
					label="Buscar paciente"
					placeholder="Buscar por nombre o teléfono"
					inputMode="search"
					autoCorrect={false}
					clearButtonMode="while-editing"
					maxLength={NAME_LENGTH}
					value={typed}
					onChangeText={setTyped}
				/>
			</View>
			<PagedList
				key={search}
				query={query}
				empty={search ? NO_MATCHES : NO_PATIENTS}
				renderItem={({ item }) => <PatientCard patient={item} />}
			/>
		</Screen>
	);
}
