import { cashApi, type CategoryFields } from '@crm/core/cash';
import { api } from '@/services/api';

export const allCategoriesOf = (branchId: string) => ({ query: { branchId, limit: 1000 } });

/** A namesake of the same kind is updated, so doing this again, as after a lost reply, adds no twin. */
export async function putCategories(branchId: string, categories: CategoryFields[]): Promise<void> {
  const { items } = await api(cashApi.categories, allCategoriesOf(branchId));
  for (const body of categories) {
    const namesake = items.find(({ kind, name, archived }) => !archived && kind === body.kind && name === body.name);
    if (namesake) await api(cashApi.updateCategory, { params: { id: namesake.id }, body });
    else await api(cashApi.createCategory, { body: { ...body, branchId } });
  }
}
