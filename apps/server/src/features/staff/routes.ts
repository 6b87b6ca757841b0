import { staffApi } from '@crm/core/staff';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { toUser } from '../auth/index.ts';
import { createUser, updateUser } from './service.ts';

export const staff: Feature = {
  routes: [
    route(staffApi.list, ({ db, query }) =>
      paginate(db.selectFrom('users').selectAll(), query, { by: ['name', 'id'], item: toUser }),
    ),
    route(staffApi.create, ({ db, body }) => createUser(db, body)),
    route(staffApi.update, ({ db, params, body }) => updateUser(db, params.id, body)),
  ],
};
