import type { Client } from './client.ts';
import { uuid } from './shop.ts';

export const taskFor = (branch: { id: string }, fields = {}) => ({
  branchId: branch.id,
  title: 'Restock the shelves',
  bonus: '50',
  deadline: '2099-01-01T12:00:00Z',
  checklist: [{ text: 'Drinks' }, { text: 'Bread' }],
  ...fields,
});

/** A task with no checklist that `worker` has sent for review. */
export async function taskInReview(admin: Client, worker: Client, branch: { id: string }, fields = {}) {
  const { id } = await admin.post('/tasks', taskFor(branch, { checklist: [], ...fields }));
  await worker.post(`/tasks/${id}/take`);
  return worker.post(`/tasks/${id}/review`);
}

export const kpiElement = (fields = {}) => ({ name: 'Tidy shelves', weight: '100', target: 10, ...fields });

export const fineFor = (person: Client, fields = {}) => ({
  id: uuid(),
  userId: person.user.id,
  type: 'fine',
  amount: '20',
  date: '2027-01-05',
  reason: 'Late',
  ...fields,
});
