export { auth } from './routes.ts';
export { hashPassword, randomPassword } from './passwords.ts';
export { authenticate, endSessions, tokenHashOf } from './sessions.ts';
export { forgetFailures } from './throttle.ts';
export { toUser } from './users.ts';
