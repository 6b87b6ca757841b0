import type { shiftErrors } from '@crm/core/shifts';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  open: ['Open shift', 'Открыть смену', 'Smenani ochish'],
  next: ['New shift', 'Новая смена', 'Yangi smena'],
  none: ['No shift is open', 'Смена не открыта', 'Smena ochilmagan'],
  chipNone: ['No shift', 'Нет смены', 'Smena yoʻq'],
  chipOpen: ['Shift open', 'Смена открыта', 'Smena ochiq'],
  chipRejected: ['Shift rejected', 'Смена отклонена', 'Smena rad etilgan'],
  report: ['Shift report', 'Отчёт по смене', 'Smena hisoboti'],
  toReport: ['Open the report', 'Открыть отчёт', 'Hisobotni ochish'],
  openingCash: ['Opening cash', 'Наличные на начало смены', 'Smena boshidagi naqd pul'],
  openingHint: ['What is in the drawer now.', 'Сколько сейчас в ящике.', 'Hozir kassada qancha pul bor.'],
  lastCount: ['Last count here: {{amount}}', 'Последний пересчёт: {{amount}}', 'Oxirgi sanoq: {{amount}}'],
  lastShift: ['Your last shift', 'Ваша прошлая смена', 'Oldingi smenangiz'],
  awaitingReview: ['Waiting for review', 'Ждёт проверки', 'Tekshiruvni kutmoqda'],
  rejectedOn: ['Report of {{day}} rejected', 'Отчёт за {{day}} отклонён', '{{day}} hisoboti rad etildi'],
  takings: ['Takings this shift', 'Выручка за смену', 'Smena tushumi'],
  openedAt: ['Opened', 'Открыта', 'Ochilgan'],
  receipts: ['Receipts', 'Чеков', 'Cheklar'],
  noBranches: ['Shifts are worked in a branch.', 'Смены открываются в филиале.', 'Smenalar filialda ochiladi.'],
  firstBranch: ['Create your first branch', 'Создайте первый филиал', 'Birinchi filialni yarating'],
  notAssigned: [
    'Ask an administrator to add you to a branch.',
    'Попросите администратора добавить вас в филиал.',
    'Administratordan sizni filialga qoʻshishni soʻrang.',
  ],
  openElsewhere: [
    'Your shift is open in another branch.',
    'Ваша смена открыта в другом филиале.',
    'Smenangiz boshqa filialda ochiq.',
  ],
  goThere: ['Go to that branch', 'Перейти в тот филиал', 'Oʻsha filialga oʻtish'],
  switchBranch: ['Branch: {{name}}', 'Филиал: {{name}}', 'Filial: {{name}}'],
} satisfies Texts;

export const errors: ErrorTexts<typeof shiftErrors> = {
  shift_already_open: ['У вас уже открыта смена.', 'Sizda ochiq smena bor.'],
  shift_closed: [
    'Смена уже сдана и не принимает новых записей.',
    'Smena topshirilgan va yangi yozuvlarni qabul qilmaydi.',
  ],
  shift_unknown: ['Такой смены нет.', 'Bunday smena yoʻq.'],
  not_your_shift: ['Записывать в смену может только её владелец.', 'Smenaga faqat uning egasi yoza oladi.'],
  other_branch: [
    'Это относится к другому филиалу, не к филиалу смены.',
    'Bu smena filialiga emas, boshqa filialga tegishli.',
  ],
};
