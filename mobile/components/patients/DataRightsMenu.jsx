import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchPatientExport } from '@/api/patients';
import { notifyFailure } from '@/lib/notify';
import { shareJson } from '@/lib/shareJson';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Spinner } from '../ui/Spinner';
import { EraseDialog } from './EraseDialog';
import { NameSheet } from './NameSheet';

async function exportPatient(id) {
	const data = await fetchPatientExport(id);
	await shareJson(`paciente-${id.slice(0, 8)}.json`, data).catch((cause) => {
		throw new Error('No se pudo compartir el archivo.', { cause });
	});
}

/** The patient's rights of access, rectification and cancellation. */
export function DataRightsMenu({ patient }) {
	const [open, setOpen] = useState(null);
	const close = () => setOpen(null);
	const exporting = useMutation({
		mutationFn: () => exportPatient(patient.id),
		onError: (error) => notifyFailure(error.message, () => exporting.mutate()),
	});
	const actions = [
		{ title: 'Exportar datos', icon: 'share-outline', onPress: () => exporting.mutate() },
		// No name may be kept without consent.
		patient.consentAt && {
			title: 'Editar datos',
			icon: 'create-outline',
			onPress: () => setOpen('name'),
		},
		{
			title: 'Eliminar paciente',
			icon: 'trash-outline',
			danger: true,
			onPress: () => setOpen('erase'),
		},
	];
	return (
		<>
			{exporting.isPending && <Spinner />}
			<OverflowMenu
				actions={actions.filter(Boolean).map((action) => ({ ...action, writes: true }))}
			/>
			{open === 'name' && <NameSheet patient={patient} onClose={close} />}
			{open === 'erase' && <EraseDialog patient={patient} onClose={close} />}
		</>
	);
}
