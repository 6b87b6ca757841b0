import { z } from 'zod';
import { endpoint, id, pageOf, pageQuery, period } from '../contract/index.ts';
import { amount, unit } from '../money/index.ts';

export const abcClass = z.enum(['A', 'B', 'C']);
export type AbcClass = z.output<typeof abcClass>;
export const xyzClass = z.enum(['X', 'Y', 'Z']);
export type XyzClass = z.output<typeof xyzClass>;

export const productFigures = z.object({
  productId: z.string().describe('One of the products merged into this row'),
  article: z.string(),
  name: z.string(),
  unit,
  qty: z.number(),
  revenue: amount,
  profit: amount.nullable().describe('Null when a cost was unknown'),
  rank: z.int().describe('Place by revenue, from 1'),
  share: z.number().describe('Percent of all revenue'),
  runningShare: z.number(),
  abc: abcClass,
  weeks: z.int().describe("The period's whole, ended weeks since the product first sold"),
  variation: z.number().nullable().describe('Coefficient of variation of weekly quantity, in percent'),
  xyz: xyzClass.nullable(),
});
export type ProductFigures = z.output<typeof productFigures>;

export const matrixCell = z.object({ abc: abcClass, xyz: xyzClass, products: z.int(), revenue: amount });
export type MatrixCell = z.output<typeof matrixCell>;

export const analysisSummary = z.object({
  enoughHistory: z.boolean().describe('Whether any product has the four weeks that XYZ needs'),
  products: z.int(),
  revenue: amount,
  unknownProfit: z.int().describe('Products whose profit is unknown'),
  matrix: z.array(matrixCell),
});
export type AnalysisSummary = z.output<typeof analysisSummary>;

export const analysisQuery = period.safeExtend({
  ...pageQuery.shape,
  branchId: id.optional(),
  by: z
    .enum(['revenue', 'variation', 'profit'])
    .default('revenue')
    .describe('The order. "profit" leaves out products whose profit is unknown'),
  abc: abcClass.optional(),
  xyz: xyzClass.optional(),
});
export type AnalysisQuery = z.output<typeof analysisQuery>;

export const analyticsApi = {
  products: endpoint({
    method: 'GET',
    path: '/analytics/products',
    access: 'admin',
    summary: "ABC and XYZ classes and profit of a period's products. `abc` and `xyz` narrow only the items",
    query: analysisQuery,
    reply: pageOf(productFigures).extend(analysisSummary.shape),
  }),
};
