export { notifications } from './routes.ts';
export { notify, notifyAdmins } from './service.ts';
