import { api } from './client';

export const fetchMe = () => api.get('/me');
export const updateMe = (changes) => api.patch('/me', changes);
export const fetchDeletionImpact = () => api.get('/me/deletion');
export const deleteAccount = () => api.delete('/me');
export const registerDevice = (token) => api.post('/devices', { token });
