import { apiUrl } from '@/services/api';

/** The server gives addresses from its root, and the app's client counts from `/api`. */
export const withinApi = (address: string): string => address.replace(/^\/api/, '');
export const fullAddress = (address: string): string => apiUrl(withinApi(address));
