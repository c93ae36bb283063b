import { useMe } from '@/hooks/useMe';
import { openPage, PRIVACY_URL, TERMS_URL } from '@/lib/openPage';
import { BulletPoint } from '../ui/BulletPoint';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

const SUMMARY = [
	{
		icon: 'person-outline',
		title: 'Tus datos',
		text: 'Usamos tu correo, tu perfil y el acceso a tu calendario para operar tu cuenta y tu agenda. Solo te enviamos novedades si lo pides.',
	},
	{
		icon: 'people-outline',
		title: 'Los de tus pacientes',
		text: 'Tú eres responsable de ellos y nosotros los tratamos por tu cuenta: nombre, teléfono, citas y mensajes. No llevamos expediente clínico ni los usamos para publicidad.',
	},
	{
		icon: 'shield-checkmark-outline',
		title: 'Derechos ARCO',
		text: 'Desde la ficha de cada paciente puedes exportar, corregir o eliminar sus datos, o dejar de contactarle. Tienes 20 días hábiles para responder a su solicitud.',
	},
];

export function PrivacySettings() {
	const { links } = useMe();
	const pages = {
		'Aviso de privacidad': PRIVACY_URL,
		'Aviso para tus pacientes': links.patientNotice,
		Términos: TERMS_URL,
	};
	return (
		<Screen title="Privacidad" back="/settings" inTabs>
			<Card className="gap-4">
				{SUMMARY.map((point) => (
					<BulletPoint key={point.title} {...point} />
				))}
			</Card>
			<Section title="Textos completos">
				{Object.entries(pages).map(([title, url]) => (
					<Row
						key={title}
						role="link"
						title={title}
						trailing={<Icon name="open-outline" size={18} />}
						onPress={() => openPage(url)}
					/>
				))}
			</Section>
		</Screen>
	);
}
