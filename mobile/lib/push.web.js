// Expo's push service does not reach browsers, so nothing is ever asked or registered here.
export const readPushPermission = async () => 'unsupported';
