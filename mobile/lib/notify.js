import Toast from 'react-native-toast-message';

export const notify = (message) => Toast.show({ type: 'done', text1: message });

/** For a failure with no form to show it in. With `retry` the toast has a Retry button. */
export const notifyFailure = (message, retry) =>
	Toast.show({ type: 'failed', text1: message, props: { retry }, visibilityTime: 10_000 });
