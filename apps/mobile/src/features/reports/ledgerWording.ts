import { errorCatalog, Refusal } from '@crm/core/contract';
import type { Entry, FailedRecord } from '@crm/core/reports';
import { errorText } from '@/services/i18n';
import type { Look } from './constants/looks';
import type { Wording } from './hooks/useWording';

interface EntryWording {
  look: Look;
  title: string;
  /** What else tells it from its neighbours. */
  notes: (string | null)[];
  /** The screen that holds the whole record. */
  link?: { label: string; href: string };
}

/** A kept refusal has its English message but not the values in it, so one that needs values stays in English. */
function refusalText({ code, message }: FailedRecord): string {
  const known = errorCatalog.get(code);
  return known?.message === message ? errorText(new Refusal(known.status, code, message)) : message;
}

export function describeEntry({ kind, record }: Entry, { t, names }: Wording): EntryWording {
  const saleLink = (id: string) => ({ label: t('reports.openSale'), href: `/sales/${id}` });
  const debtLink = (id: string) => ({ label: t('reports.openDebt'), href: `/debts/${id}` });

  switch (kind) {
    case 'sales':
      return {
        look: { name: 'receipt-outline', tone: 'blue' },
        title: t('reports.sale', { number: record.number }),
        notes: [record.payments.map(({ method }) => names.figure[method]).join(' + ')],
        link: saleLink(record.id),
      };
    case 'returns':
      return {
        look: { name: 'return-down-back', tone: 'orange' },
        title: t('reports.return', { number: record.saleNumber }),
        notes: [],
        link: saleLink(record.saleId),
      };
    case 'cashOperations': {
      const direction: Look =
        record.kind === 'income' ? { name: 'arrow-down', tone: 'green' } : { name: 'arrow-up', tone: 'red' };
      return {
        look: record.isTransfer ? { ...direction, tone: 'grey' } : direction,
        title: record.categoryName,
        notes: [names.figure[record.method], record.number, record.tariff, record.comment],
      };
    }
    case 'debts':
      return {
        look: { name: 'book-outline', tone: 'purple' },
        title: t('reports.debtOf', { name: record.debtorName }),
        notes: [record.cashLent ? names.figure.cashLent : null],
        link: debtLink(record.id),
      };
    case 'debtPayments':
      return {
        look: { name: 'cash-outline', tone: 'green' },
        title: t('reports.paymentOf', { name: record.debtorName }),
        notes: [record.method === 'return' ? null : names.figure[record.method]],
        link: debtLink(record.debtId),
      };
    case 'cartRemovals':
      return {
        look: { name: 'trash-outline', tone: 'grey' },
        title: record.name,
        notes: [t(record.kind === 'line' ? 'reports.lineRemoved' : 'reports.cartCleared')],
      };
    case 'failed':
      return {
        look: { name: 'cloud-offline-outline', tone: 'red' },
        title: t('reports.refusedRecord'),
        notes: [refusalText(record), record.settledReason && `${t('reports.givenUp')}: ${record.settledReason}`],
      };
  }
}
