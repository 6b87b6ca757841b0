import { productFields, type Product } from '@crm/core/catalog';
import { z } from 'zod';
import { useSchemaForm } from '@/components/form';
import { quantityIn } from '../quantity';

const schema = productFields
  .omit({ barcode: true })
  .extend({ barcodes: z.array(z.string()), stock: z.string() })
  .transform(({ barcodes, stock, ...fields }, context) => ({
    ...fields,
    barcodes: barcodes.map((barcode) => barcode.trim()).filter(Boolean),
    stock: stock.trim() === '' ? 0 : quantityIn(context, 'stock', stock, fields.unit ?? 'piece'),
  }));

export type ProductValues = z.output<typeof schema>;

export function useProductForm(start: Partial<Product>, onSave: (values: ProductValues) => unknown) {
  const { name = '', price = '', cost = null, article = '', barcodes = [], unit = 'piece', pinned = false } = start;
  const group = start.group ?? '';
  return useSchemaForm(schema, { name, price, cost, article, barcodes, group, unit, pinned, stock: '' }, onSave);
}

export type ProductFormState = ReturnType<typeof useProductForm>;
