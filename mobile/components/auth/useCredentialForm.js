import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSubmit } from '@/hooks/useSubmit';
import { beginSession, useSession } from '@/stores/session';

/** A form whose `send` answers with the token that begins the session. */
export function useCredentialForm(schema, send, extraValues) {
	const email = useSession((session) => session.typedEmail);
	const form = useSchemaForm(schema, { email, password: '', ...extraValues }, { mode: 'onSubmit' });
	return { form, ...useSubmit(form, send, ({ token }) => beginSession(token)) };
}
