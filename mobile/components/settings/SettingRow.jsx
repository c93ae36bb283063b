import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { notifyFailure } from '@/lib/notify';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';

/** The row of a setting that is a resource of its own: `read` and `write` are its API calls. */
export function SettingRow({ queryKey, read, write, summarize, Sheet, ...row }) {
	const client = useQueryClient();
	const { data, refetch } = useQuery({ queryKey, queryFn: read });
	const [reading, setReading] = useState(false);
	const [editing, setEditing] = useState(null);

	// Saving replaces the whole resource, so an old copy would undo another phone's change.
	async function open() {
		setReading(true);
		const fresh = await refetch();
		setReading(false);
		if (fresh.error) notifyFailure(fresh.error.message, open);
		else setEditing(fresh.data);
	}

	const save = async (values) => client.setQueryData(queryKey, await write(values));

	return (
		<>
			<Row
				writes
				detail={data && summarize(data)}
				trailing={reading ? <Spinner /> : undefined}
				onPress={open}
				{...row}
			/>
			{editing && <Sheet saved={editing} save={save} onClose={() => setEditing(null)} />}
		</>
	);
}
