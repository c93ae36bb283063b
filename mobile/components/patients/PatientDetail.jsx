import { fetchHistory } from '@/api/appointments';
import { fetchPatient } from '@/api/patients';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRecord } from '@/hooks/useRecord';
import { dayName, dayOf } from '@/lib/days';
import { capitalized } from '@/lib/words';
import { refresh } from '@/sync/refresh';
import { AppointmentTile } from '../agenda/AppointmentTile';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DataRightsMenu } from './DataRightsMenu';
import { PatientSummary } from './PatientSummary';

export function PatientDetail({ id }) {
	const { today, timezone } = useNow();
	const query = useRecord({ queryKey: ['patient', id], fetchRecord: fetchPatient });
	const history = usePagedQuery({
		queryKey: ['history', id],
		fetchPage: (cursor) => fetchHistory(id, cursor),
	});
	const patient = query.data;
	if (!patient) {
		return (
			<Screen title="Paciente" back="/patients">
				<QueryState query={query} />
			</Screen>
		);
	}
	return (
		<Screen
			title="Paciente"
			back="/patients"
			scroll={false}
			right={<DataRightsMenu patient={patient} />}
		>
			<PagedList
				query={history}
				onRefresh={() => refresh(['patient', id], ['history', id])}
				ListHeaderComponent={<PatientSummary patient={patient} timezone={timezone} />}
				empty={<Text className="px-4 text-muted">Aún no tiene citas.</Text>}
				renderItem={({ item }) => (
					<AppointmentTile
						appointment={item}
						title={capitalized(dayName(dayOf(item.start, timezone), today))}
						timezone={timezone}
					/>
				)}
			/>
		</Screen>
	);
}
