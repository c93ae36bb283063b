import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { emailSchema, signUpSchema } from '#schemas/account';
import { signUp } from '@/api/auth';
import { MarketingChoice } from '../marketing/MarketingChoice';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';
import { AuthFrame } from './AuthFrame';
import { CredentialFields } from './CredentialFields';
import { GoogleButton } from './GoogleButton';
import { useCredentialForm } from './useCredentialForm';

const OTHER = { question: '¿Ya tienes cuenta?', label: 'Inicia sesión', href: '/sign-in' };

export function SignUp() {
	const { form, submit, saving, error } = useCredentialForm(signUpSchema, signUp, {
		marketingOptIn: false,
	});
	const email = emailSchema.safeParse(useWatch({ control: form.control, name: 'email' })).data;
	const { value: optIn, onChange } = useController({
		control: form.control,
		name: 'marketingOptIn',
	}).field;
	return (
		<AuthFrame
			title="Crea tu cuenta"
			lead="Tus pacientes agendan solos por WhatsApp."
			form={form}
			other={OTHER}
		>
			<CredentialFields form={form} isNew />
			<View className="-mx-4 -my-2">
				<MarketingChoice asBox email={email} value={optIn} onChange={onChange} />
			</View>
			<FailureNotice error={error} onRetry={submit} />
			<Button label="Crear cuenta" writes loading={saving} onPress={submit} />
			<GoogleButton marketingOptIn={optIn} />
		</AuthFrame>
	);
}
