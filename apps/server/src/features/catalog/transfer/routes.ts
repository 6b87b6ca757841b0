import { claimedKeys, exportTypes, importMapping, transferApi, type ImportMapping } from '@crm/core/catalog';
import { commonErrors, Refusal } from '@crm/core/contract';
import { setImmediate } from 'node:timers/promises';
import { readUpload, sendDownload } from '../../../platform/files.ts';
import { runJob } from '../../../platform/jobs.ts';
import { parseInput, route, type Call } from '../../../platform/route.ts';
import { readBranch } from '../../branches/index.ts';
import { productsOnSale, toProduct } from '../store.ts';
import { toDelivery, type Incoming } from './incoming.ts';
import { mergeInto, type MergeOptions } from './merge.ts';
import type { readFileJob } from './read-file.job.ts';
import type { ReadFile } from './read-file.ts';
import type { writeFileJob } from './write-file.job.ts';

function readMapping(text: string | undefined): ImportMapping {
  try {
    return parseInput(importMapping, JSON.parse(text || '{}'));
  } catch (error) {
    throw error instanceof Refusal ? error : commonErrors.invalid_input({ detail: 'mapping: send JSON' });
  }
}

type ImportCall = Call<typeof transferApi.preview>;

async function receiveFile({ db, request, query }: ImportCall): Promise<ReadFile> {
  const { bytes, fields } = await readUpload(request, transferApi.import.upload);
  await readBranch(db, query.branchId);
  return runJob<typeof readFileJob>('catalog/transfer/read-file', { bytes, mapping: readMapping(fields.mapping) });
}

async function mergeFile(call: ImportCall, file: ReadFile, options: MergeOptions) {
  const merged = await mergeInto(call, file.delivery, options);
  return { ...merged, errors: file.errors.concat(merged.errors).sort((a, b) => a.row - b.row) };
}

const ROWS_BETWEEN_PAUSES = 2000;

export const transferRoutes = [
  route(transferApi.import, async (call) => {
    const file = await receiveFile(call);
    if (file.problem) throw new Refusal(400, file.problem.code, file.problem.message, file.problem.params);
    const { sample, ...result } = await mergeFile(call, file, call.query);
    return result;
  }),

  route(transferApi.preview, async (call) => {
    const file = await receiveFile(call);
    const result = await mergeFile(call, file, { ...call.query, dryRun: true });
    return { ...result, layout: file.layout, problem: file.problem };
  }),

  route(transferApi.progress, async ({ db, params }) => {
    const running = db.selectFrom('import_progress').select(['done', 'total']).where('id', '=', params.id);
    return (await running.executeTakeFirst()) ?? { done: 0, total: 0 };
  }),

  route(transferApi.export, async ({ db, reply, query: { branchId, format, language } }) => {
    const branch = await readBranch(db, branchId);
    const products = await productsOnSale(db, branchId);
    const bytes = await runJob<typeof writeFileJob>('catalog/transfer/write-file', { products, format, language });
    return sendDownload(reply, { bytes, type: exportTypes[format], name: `${branch.name}.${format}` });
  }),

  route(transferApi.copy, async (call) => {
    const { fromBranchId, toBranchId, overwrite } = call.body;
    await readBranch(call.db, fromBranchId);
    const rows: Incoming[] = [];
    for (const stored of await productsOnSale(call.db, fromBranchId)) {
      const { name, article, barcodes, group, unit, price, cost, pinned } = toProduct(stored, call.user);
      const fields = { name, article, barcodes, unit, price, pinned, group: group ?? '', cost: cost ?? undefined };
      rows.push({ ...fields, row: rows.length + 1, keys: barcodes.flatMap(claimedKeys) });
      if (rows.length % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    }
    const { sample, ...result } = await mergeInto(call, toDelivery(rows), {
      branchId: toBranchId,
      addOnly: !overwrite,
    });
    return result;
  }),
];
