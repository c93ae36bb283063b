import { api } from './client';

export const fetchConversations = (params) => api.get('/conversations', params);
export const fetchConversation = (id) => api.get(`/conversations/${id}`);
export const resolveConversation = (id) => api.post(`/conversations/${id}/resolve`);
export const fetchMessages = (id, cursor) => api.get(`/conversations/${id}/messages`, { cursor });
export const sendReply = (id, reply) => api.post(`/conversations/${id}/messages`, reply);
export const resendMessage = ({ conversationId, id }) =>
	api.post(`/conversations/${conversationId}/messages/${id}/retry`);
