import { Image } from 'react-native';

export function Logo({ size = 64 }) {
	return (
		<Image
			aria-hidden
			source={require('@/assets/logo.png')}
			style={{ width: size, height: size, borderRadius: size * 0.225, alignSelf: 'center' }}
		/>
	);
}
