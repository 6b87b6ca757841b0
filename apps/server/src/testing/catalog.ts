import type { Client } from './client.ts';

export function fileForm(content: string | Uint8Array, mapping?: unknown): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), 'catalog');
  if (mapping) form.set('mapping', typeof mapping === 'string' ? mapping : JSON.stringify(mapping));
  return form;
}

export async function allProducts(client: Client, branchId: string) {
  const products = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`/products?branchId=${branchId}&limit=1000&cursor=${cursor}`);
    products.push(...page.items);
    cursor = page.nextCursor;
  }
  return products;
}

/** What a product is, whichever branch holds it, in an order that both databases agree on. */
export const contentOf = (products: any[]) =>
  products
    .map(({ id, branchId, ...content }) => content)
    .sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
