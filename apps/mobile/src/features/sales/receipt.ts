import { add, ZERO } from '@crm/core/money';
import type { Sale } from '@crm/core/sales';
import { wallClock } from '@crm/core/time';
import type { Format } from '@/hooks';
import { i18n } from '@/services/i18n';
import { html, printedPage } from '@/utils/html';

export function receiptPage(sale: Sale, branchName: string, format: Format): string {
  const title = i18n.t('sales.number', { number: sale.number });
  const row = (label: string | ReturnType<typeof html>, value: string) =>
    html`<tr>
      <td>${label}</td>
      <td>${value}</td>
    </tr>`;
  const lines = sale.lines.map(({ name, qty, unit, price, total }) =>
    row(html`${name}<br /><small>${format.quantity(qty, unit)} × ${format.money(price)}</small>`, format.money(total)),
  );
  const payments = sale.payments.map(({ method, amount }) =>
    row(i18n.t(`common.${method}`), format.money(method === 'cash' ? add(amount, sale.rounding) : amount)),
  );

  return printedPage(
    title,
    html`<h1>${branchName}</h1>
      <p>${title} · ${wallClock(sale.createdAt, format.timezone).slice(0, 16).replace('T', ' ')}</p>
      ${!!sale.voided && html`<h2>${i18n.t('common.voided')}</h2>`}
      <table>
        ${lines} ${row(html`<b>${i18n.t('common.total')}</b>`, format.money(sale.total))}
        ${sale.rounding !== ZERO && row(i18n.t('sales.rounding'), format.signedMoney(sale.rounding))} ${payments}
      </table>
      <p><b>${i18n.t('sales.notFiscal')}</b></p>`,
  );
}
