import { api } from './client';

export const signUp = (credentials) => api.post('/auth/signup', credentials);
export const signIn = (credentials) => api.post('/auth/login', credentials);
export const startGoogleSignIn = (request) => api.post('/auth/google/start', request);
export const finishGoogleSignIn = (proof) => api.post('/auth/google', proof);
export const revokeSession = (pushToken) =>
	api.post('/auth/logout', pushToken ? { pushToken } : {});
