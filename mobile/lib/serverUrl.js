import { Platform } from 'react-native';

const sandboxUrl = () =>
	Platform.OS === 'web' && !__DEV__ ? window.location.origin : 'http://localhost:4000';

export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL || sandboxUrl();
