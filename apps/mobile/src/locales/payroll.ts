import type { payrollErrors } from '@crm/core/payroll';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Payroll', 'Зарплата', 'Ish haqi'],
  employee: ['Employee', 'Сотрудник', 'Xodim'],
  net: ['Net payable', 'К выплате', 'Toʻlanadigan summa'],
  kpi: ['KPI', 'KPI', 'KPI'],
  bonus: ['Bonus', 'Бонус', 'Bonus'],
  fine: ['Fine', 'Штраф', 'Jarima'],
  advance: ['Advance', 'Аванс', 'Avans'],
  bonuses: ['Bonuses', 'Бонусы', 'Bonuslar'],
  fines: ['Fines', 'Штрафы', 'Jarimalar'],
  advances: ['Advances', 'Авансы', 'Avanslar'],
  lines: ['All lines', 'Всё', 'Hammasi'],
  byDay: ['KPI by day', 'KPI по дням', 'Kunlik KPI'],
  byElement: ['KPI by element', 'Показатели', 'Koʻrsatkichlar'],
  ofTarget: ['{{value}} of {{target}}', '{{value}} из {{target}}', '{{target}} dan {{value}}'],
  days: ['Days: {{days}}', 'Дней: {{days}}', '{{days}} kun'],
  nothing: [
    'Nothing was earned or deducted in this period.',
    'За этот период нет начислений и удержаний.',
    'Bu davrda hech narsa hisoblanmagan va ushlanmagan.',
  ],
  noKpi: ['No KPI in this period.', 'За этот период нет KPI.', 'Bu davrda KPI yoʻq.'],
  adjust: ['Fine or advance', 'Штраф или аванс', 'Jarima yoki avans'],
  type: ['Type', 'Вид', 'Turi'],
  enterKpi: ['Enter KPI', 'Внести KPI', 'KPI kiritish'],
  element: ['Element', 'Показатель', 'Koʻrsatkich'],
  value: ['Value', 'Значение', 'Qiymat'],
  valueHint: [
    'Target {{target}} pays {{weight, money}}',
    'За цель {{target}} начисляется {{weight, money}}',
    '{{target}} maqsad uchun {{weight, money}} toʻlanadi',
  ],
  amountHint: [
    'Leave it empty to pay by the value.',
    'Оставьте пустым, чтобы начислить по значению.',
    'Qiymat boʻyicha hisoblash uchun boʻsh qoldiring.',
  ],
  elements: ['KPI elements', 'Показатели KPI', 'KPI koʻrsatkichlari'],
  newElement: ['New KPI element', 'Новый показатель', 'Yangi koʻrsatkich'],
  noElements: [
    'Define what staff are paid for each day.',
    'Задайте, за что сотрудникам платят каждый день.',
    'Xodimlarga har kuni nima uchun haq toʻlanishini belgilang.',
  ],
  weight: ['Weight', 'Вес', 'Vazn'],
  weightHint: [
    'The money paid for a day at target.',
    'Сумма за день, в который достигнута цель.',
    'Maqsadga erishilgan kun uchun toʻlanadigan summa.',
  ],
  target: ['Target', 'Цель', 'Maqsad'],
  targetOf: ['Target {{target}}', 'Цель {{target}}', 'Maqsad {{target}}'],
  source: ['Value comes from', 'Источник значения', 'Qiymat manbai'],
  sourceHint: [
    'Sales and receipts count from shifts approved after you save. Amounts already earned do not change.',
    'Продажи и чеки берутся из смен, утверждённых после сохранения. Уже начисленные суммы не меняются.',
    'Savdo va cheklar saqlangandan keyin tasdiqlangan smenalardan olinadi. Hisoblangan summalar oʻzgarmaydi.',
  ],
  manual: ['Typed in', 'Вручную', 'Qoʻlda'],
  net_sales: ['Net sales', 'Продажи', 'Sof savdo'],
  receipts: ['Receipt count', 'Число чеков', 'Cheklar soni'],
} satisfies Texts;

export const errors: ErrorTexts<typeof payrollErrors> = {
  payroll_too_long: [
    'В этом периоде больше {{limit}} строк. Выберите период короче.',
    'Bu davrda {{limit}} tadan ortiq qator bor. Qisqaroq davrni tanlang.',
  ],
};
