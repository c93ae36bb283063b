import { useWatch } from 'react-hook-form';
import { GREETING_LENGTH } from '#schemas/greeting';
import { meChangesSchema } from '#schemas/profile';
import { saveMe, useMe } from '@/hooks/useMe';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { GreetingBubble } from '../profile/GreetingBubble';
import { Card } from '../ui/Card';
import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

const greetingSchema = meChangesSchema.pick({ greeting: true });

export function GreetingSheet({ onClose }) {
	const me = useMe();
	const form = useSchemaForm(greetingSchema, { greeting: me.greeting ?? '' });
	const greeting = useWatch({ control: form.control, name: 'greeting' });
	return (
		<FormSheet title="Saludo" form={form} save={saveMe} onClose={onClose}>
			<Card className="gap-4">
				<TextField
					form={form}
					name="greeting"
					label="Tu saludo"
					hint={`${greeting.length} de ${GREETING_LENGTH}. Déjalo vacío para usar el de siempre.`}
					multiline
					className="min-h-32"
				/>
				<GreetingBubble displayName={me.displayName} greeting={greeting} />
			</Card>
		</FormSheet>
	);
}
