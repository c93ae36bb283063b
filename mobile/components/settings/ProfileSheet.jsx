import { profileSchema } from '#schemas/profile';
import { saveMe, useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { profileValues } from '@/lib/profileValues';
import { ProfileFields } from '../profile/ProfileFields';
import { FormSheet } from '../ui/FormSheet';

export function ProfileSheet({ onClose }) {
	const form = useSchemaForm(profileSchema, profileValues(useMe()));
	return (
		<FormSheet title="Perfil" form={form} save={saveMe} onClose={onClose}>
			<ProfileFields form={form} />
		</FormSheet>
	);
}
