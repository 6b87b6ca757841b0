export { staff } from './routes.ts';
export { activeStaff, createFirstAdmin, updateUser } from './service.ts';
