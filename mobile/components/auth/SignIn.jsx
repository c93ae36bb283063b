import { useState } from 'react';
import { signInSchema } from '#schemas/account';
import { signIn } from '@/api/auth';
import { useSession } from '@/stores/session';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { AuthFrame } from './AuthFrame';
import { CredentialFields } from './CredentialFields';
import { GoogleButton } from './GoogleButton';
import { useCredentialForm } from './useCredentialForm';

const OTHER = { question: '¿Primera vez aquí?', label: 'Crea tu cuenta', href: '/sign-up' };

export function SignIn() {
	const expired = useSession((session) => session.expired);
	const [forgotten, setForgotten] = useState(false);
	const { form, submit, saving, error } = useCredentialForm(signInSchema, signIn);
	const lead = expired ? 'Tu sesión terminó. Entra de nuevo.' : 'Tu agenda te espera.';
	return (
		<AuthFrame title="Inicia sesión" lead={lead} form={form} other={OTHER}>
			<CredentialFields form={form} onSubmit={submit} />
			<FailureNotice error={error} onRetry={submit} />
			<Button label="Entrar" className="mt-1" writes loading={saving} onPress={submit} />
			<GoogleButton />
			{forgotten ? (
				<Notice message="Escríbenos desde el correo de tu cuenta a la dirección que aparece en el aviso de privacidad. Te enviaremos un enlace para crear otra contraseña." />
			) : (
				<Button
					label="Olvidé mi contraseña"
					variant="plain"
					className="-my-1"
					onPress={() => setForgotten(true)}
				/>
			)}
		</AuthFrame>
	);
}
