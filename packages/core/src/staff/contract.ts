import { z } from 'zod';
import { byId, defineErrors, endpoint, id, pageOf, pageQuery, requiredText } from '../contract/index.ts';

export const role = z.enum(['employee', 'admin']);
export type Role = z.output<typeof role>;

export const user = z.object({
  id: z.string(),
  login: z.string(),
  name: z.string(),
  role,
  branchIds: z.array(z.string()),
  active: z.boolean(),
});
export type User = z.output<typeof user>;

/** Phones capitalise the first letter, so logins ignore case. */
export const login = requiredText(64).toLowerCase();
export const newPassword = z.string().min(8).max(200);

export const userInput = z.object({
  login,
  password: newPassword,
  name: requiredText(120),
  role,
  branchIds: z.array(id).max(1000),
});

export const staffErrors = defineErrors({
  login_taken: [409, 'The login "{{login}}" is taken.'],
  last_admin: [409, 'The last active administrator cannot be removed.'],
});

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/users',
    access: 'admin',
    summary: 'List staff by name',
    query: pageQuery,
    reply: pageOf(user),
  }),
  create: endpoint({
    method: 'POST',
    path: '/users',
    access: 'admin',
    summary: 'Issue a login',
    body: userInput,
    reply: user,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/users/:id',
    access: 'admin',
    summary: 'Change a user; a new password or deactivation ends their sessions',
    params: byId,
    body: userInput.extend({ active: z.boolean() }).partial(),
    reply: user,
  }),
};
