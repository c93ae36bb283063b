import { useWatch } from 'react-hook-form';
import { SPECIALTY_LABELS } from '#schemas/profile';
import { useMe } from '@/hooks/useMe';
import { zoneOptions } from '@/lib/profileValues';
import { Card } from '../ui/Card';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { GreetingBubble } from './GreetingBubble';
import { ModesField } from './ModesField';

const SPECIALTIES = Object.entries(SPECIALTY_LABELS).map(([value, label]) => ({ value, label }));

const OFFICE_ADDRESS = {
	label: 'Dirección del consultorio',
	hint: 'Va en la confirmación y en los recordatorios.',
};
const NOTICE_ADDRESS = {
	label: 'Domicilio (opcional)',
	hint: 'Para tu aviso de privacidad. Si lo dejas vacío, aparece el nuestro.',
};

/** The profile form of both Onboarding and Settings. */
export function ProfileFields({ form }) {
	const { greeting, timezone } = useMe();
	const [displayName, modes, videoLink] = useWatch({
		control: form.control,
		name: ['displayName', 'modes', 'videoLink'],
	});
	return (
		<>
			<Card className="gap-4">
				<TextField
					form={form}
					name="displayName"
					label="Tu nombre"
					placeholder="Ej. Dra. Ana López"
					autoCapitalize="words"
					autoComplete="name"
					enterKeyHint="done"
				/>
				<GreetingBubble displayName={displayName} greeting={greeting} />
				<SelectField
					form={form}
					name="specialty"
					label="Especialidad"
					placeholder="Elige una"
					options={SPECIALTIES}
				/>
				<ModesField form={form} />
				<TextField
					form={form}
					name="address"
					placeholder="Calle, número, colonia y ciudad"
					autoComplete="street-address"
					enterKeyHint="done"
					{...(modes.includes('in_person') ? OFFICE_ADDRESS : NOTICE_ADDRESS)}
				/>
				{/* A typed link stays in sight, since it is still checked and saved. */}
				{(modes.includes('online') || videoLink !== '') && (
					<TextField
						form={form}
						name="videoLink"
						label="Enlace de videollamada (opcional)"
						hint="Lo reciben quienes agendan en línea."
						placeholder="meet.google.com/…"
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
					/>
				)}
			</Card>
			<Card className="gap-4">
				<SelectField
					form={form}
					name="timezone"
					label="Zona horaria"
					hint="Confirma que tu consultorio tiene la hora de estas ciudades."
					options={zoneOptions(timezone)}
				/>
				<TextField
					form={form}
					name="contactPhone"
					label="Teléfono de contacto (opcional)"
					hint="Se lo damos a quien prefiera hablarte directamente."
					placeholder="10 dígitos"
					inputMode="tel"
					autoComplete="tel"
				/>
			</Card>
		</>
	);
}
