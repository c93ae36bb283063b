import { useState } from 'react';
import { PASSWORD_LIMITS } from '#schemas/account';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** `isNew` makes a password manager suggest a password instead of filling one in. */
export function CredentialFields({ form, isNew, onSubmit }) {
	const [revealed, setRevealed] = useState(false);
	return (
		<>
			<TextField
				form={form}
				name="email"
				label="Correo"
				placeholder="nombre@ejemplo.com"
				inputMode="email"
				autoComplete="email"
				textContentType="username"
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('password')}
				{...VERBATIM}
			/>
			<TextField
				form={form}
				name="password"
				label="Contraseña"
				hint={isNew && `Al menos ${PASSWORD_LIMITS.min} caracteres.`}
				secureTextEntry={!revealed}
				autoComplete={isNew ? 'new-password' : 'current-password'}
				passwordRules={`minlength: ${PASSWORD_LIMITS.min};`}
				enterKeyHint={onSubmit ? 'go' : 'done'}
				onSubmitEditing={onSubmit}
				accessory={
					<IconButton
						icon={revealed ? 'eye-off-outline' : 'eye-outline'}
						label={revealed ? 'Ocultar contraseña' : 'Mostrar contraseña'}
						tone="muted"
						size={22}
						onPress={() => setRevealed(!revealed)}
					/>
				}
				{...VERBATIM}
			/>
		</>
	);
}
