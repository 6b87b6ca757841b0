import { z } from 'zod';
import { defineErrors, done, endpoint } from '../contract/index.ts';
import { login, newPassword, role, user } from '../staff/index.ts';

const password = z.string().min(1).max(200);

export const credentials = z.object({ login, password });
export const passwordChange = z.object({ currentPassword: password, newPassword });

export const authErrors = defineErrors({
  wrong_credentials: [401, 'The login or password is wrong.'],
  wrong_password: [403, 'The current password is wrong.'],
  too_many_attempts: [429, 'Too many failed attempts. Try again in {{minutes}} min.'],
});

export const authApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Exchange a login and password for a session token',
    body: credentials,
    reply: z.object({
      token: z.string(),
      user,
      role,
      tillCode: z.string().describe('Unique to this session; it starts the receipt numbers made offline'),
    }),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'staff',
    summary: 'End this session',
    reply: done,
  }),
  me: endpoint({ method: 'GET', path: '/auth/me', access: 'staff', summary: 'The signed-in user', reply: user }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    access: 'staff',
    summary: "Change one's own password and end one's other sessions",
    body: passwordChange,
    reply: done,
  }),
};
