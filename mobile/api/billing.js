import { api } from './client';

export const fetchEntitlement = () => api.get('/billing/entitlement');
export const recordPurchase = (productId) => api.post('/billing/purchase', { productId });
