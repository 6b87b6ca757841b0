import { changesBetween } from '@crm/core/reports';
import { html, printedPage } from '@/utils/html';
import type { Wording } from './hooks/useWording';
import { sectionsOf, type ReportLine } from './sections';
import type { ReportView } from './types';

type Line = Pick<ReportLine, 'label' | 'value' | 'strong'>;

const row = ({ label, value, strong }: Line) =>
  strong
    ? html`<tr>
        <td><b>${label}</b></td>
        <td><b>${value}</b></td>
      </tr>`
    : html`<tr>
        <td>${label}</td>
        <td>${value}</td>
      </tr>`;

const table = (title: string, lines: Line[]) =>
  lines.length > 0 &&
  html`<h2>${title}</h2>
    <table>
      ${lines.map(row)}
    </table>`;

export function printedReport({ shift, totals, flags, revised, history }: ReportView, wording: Wording): string {
  const { t, names, format, amount } = wording;
  const title = `${t('reports.report')}: ${shift.branchName}, ${shift.businessDay}`;
  const flagLines = flags.map((flag) => ({ label: wording.flagSentence(flag, shift), value: wording.flagName(flag) }));
  const revisions = (revised ? changesBetween(totals, revised) : []).map(({ figure, from, to }) => ({
    label: names.figure[figure],
    value: `${amount(figure, from)} → ${amount(figure, to)}`,
  }));
  const events = history.map(({ type, userName, reason, countedCash, at }) => ({
    label: [t(`reports.event_${type}`), userName, countedCash && format.money(countedCash), reason]
      .filter(Boolean)
      .join(' · '),
    value: format.dateTime(at),
  }));

  return printedPage(
    title,
    html`<h1>${title}</h1>
      <small>${shift.userName} · ${wording.hours(shift)} · ${names.status[shift.status]}</small>
      <table>
        ${row({ ...wording.figure(totals, 'takings'), strong: true })}${row({ label: t('reports.receipts'), value: format.number(totals.salesCount) })}
      </table>
      ${table(t('reports.flags'), flagLines)}
      ${sectionsOf(totals, wording).map((section) => table(section.title, section.lines))}
      ${table(t('reports.afterApproval'), revisions)} ${table(t('reports.history'), events)}`,
  );
}
