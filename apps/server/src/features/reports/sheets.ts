import type { CashOperation } from '@crm/core/cash';
import { found } from '@crm/core/contract';
import { negate, type Language } from '@crm/core/money';
import {
  figureOf,
  FIGURES,
  MAX_EXPORT_ROWS,
  reportErrors,
  reportWords,
  type ExportQuery,
  type PlacedShift,
} from '@crm/core/reports';
import { wallClock } from '@crm/core/time';
import type { Database } from '../../platform/database.ts';
import type { Cell, Sheet } from '../../platform/workbook.ts';
import { toCashOperation } from '../cash/index.ts';
import { filteredShifts } from '../shifts/index.ts';
import { branchPlacer } from './lists.ts';
import { summaryOf, type Summary } from './report.ts';
import { sheetWords } from './sheet-words.ts';

const localTime = (at: string | null, { timezone }: PlacedShift) =>
  at && wallClock(at, timezone).slice(0, 16).replace('T', ' ');

const shiftCells = (shift: PlacedShift): Cell[] => [shift.businessDay, shift.branchName, shift.userName];

function reportCells(shift: PlacedShift, { totals, flags, revised }: Summary, language: Language): Cell[] {
  const words = reportWords[language];
  return [
    ...shiftCells(shift),
    words.status[shift.status],
    localTime(shift.openedAt, shift),
    localTime(shift.closedAt, shift),
    totals.salesCount,
    ...FIGURES.map((figure) => ({ money: figureOf(totals, figure) })),
    { money: revised && revised.takings },
    { money: revised && revised.difference },
    flags.map(({ code }) => words.flag[code]).join(', '),
    shift.rejectReason,
  ];
}

/** Money going out is negative and a voided amount has a column of its own, so that the amounts can be summed. */
function entryCells(shift: PlacedShift, entry: CashOperation, language: Language): Cell[] {
  const words = sheetWords[language];
  const amount = { money: entry.kind === 'expense' ? negate(entry.amount) : entry.amount };
  const lateness = entry.marks.includes('after_approval') ? words.afterApproval : words.late;
  return [
    ...shiftCells(shift),
    localTime(entry.createdAt, shift),
    entry.isTransfer ? words.transfer : words[entry.kind],
    entry.categoryName,
    reportWords[language].figure[entry.method],
    entry.voided ? null : amount,
    entry.number,
    entry.tariff,
    entry.comment,
    entry.voided && amount,
    entry.voided && entry.voided.reason,
    entry.marks.includes('late') ? lateness : null,
  ];
}

export async function periodSheets(db: Database, { language, ...filter }: ExportQuery): Promise<Sheet[]> {
  const inPeriod = filteredShifts(db, filter);
  const entryRows = await db
    .selectFrom('cash_operations')
    .selectAll()
    .where('shiftId', 'in', inPeriod.clearSelect().select('shifts.id'))
    .orderBy('createdAt')
    .limit(MAX_EXPORT_ROWS + 1)
    .execute();
  // Read second, so that every entry's shift is among them.
  const shiftRows = await inPeriod
    .orderBy('businessDay')
    .orderBy('openedAt')
    .limit(MAX_EXPORT_ROWS + 1 - entryRows.length)
    .execute();
  if (shiftRows.length + entryRows.length > MAX_EXPORT_ROWS)
    throw reportErrors.export_too_large({ limit: MAX_EXPORT_ROWS });

  const words = sheetWords[language];
  const place = await branchPlacer(db);
  const figureNames = FIGURES.map((figure) => reportWords[language].figure[figure]);
  const reports: Cell[][] = [[...words.shift, ...words.report, ...figureNames, ...words.afterFigures]];
  for (const row of shiftRows) reports.push(reportCells(place(row), await summaryOf(db, row), language));

  const shifts = new Map(shiftRows.map((row) => [row.id, place(row)]));
  const entries = entryRows.map((row) => entryCells(found(shifts.get(row.shiftId)), toCashOperation(row), language));
  return [
    { name: words.reports, rows: reports },
    { name: words.entries, rows: [[...words.shift, ...words.entry, ...words.afterEntry], ...entries] },
  ];
}
