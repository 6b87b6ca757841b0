import type { Language } from '@crm/core/money';

const en = {
  reports: 'Reports',
  entries: 'Cash entries',
  shift: ['Business day', 'Branch', 'Cashier'],
  report: ['Status', 'Opened', 'Closed', 'Receipts'],
  afterFigures: ['Revised takings', 'Revised difference', 'Flags', 'Reason for rejection'],
  entry: ['Time', 'Kind', 'Category', 'Method', 'Amount', 'Number', 'Tariff', 'Comment'],
  afterEntry: ['Voided amount', 'Reason for void', 'Late'],
  income: 'Income',
  expense: 'Expense',
  transfer: 'Transfer',
  late: 'After submission',
  afterApproval: 'After approval',
};

export const sheetWords: Record<Language, typeof en> = {
  en,
  ru: {
    reports: 'Отчёты',
    entries: 'Кассовые операции',
    shift: ['Рабочий день', 'Филиал', 'Кассир'],
    report: ['Статус', 'Открыта', 'Закрыта', 'Чеков'],
    afterFigures: ['Выручка с поздними записями', 'Разница с поздними записями', 'Замечания', 'Причина отклонения'],
    entry: ['Время', 'Вид', 'Статья', 'Способ', 'Сумма', 'Номер', 'Тариф', 'Комментарий'],
    afterEntry: ['Аннулированная сумма', 'Причина аннулирования', 'Поздняя запись'],
    income: 'Приход',
    expense: 'Расход',
    transfer: 'Перемещение',
    late: 'После отправки',
    afterApproval: 'После утверждения',
  },
  uz: {
    reports: 'Hisobotlar',
    entries: 'Kassa amallari',
    shift: ['Ish kuni', 'Filial', 'Kassir'],
    report: ['Holat', 'Ochilgan', 'Yopilgan', 'Cheklar'],
    afterFigures: ['Aniqlangan tushum', 'Aniqlangan farq', 'Belgilar', 'Rad etish sababi'],
    entry: ['Vaqt', 'Turi', 'Toifa', 'Usul', 'Summa', 'Raqam', 'Tarif', 'Izoh'],
    afterEntry: ['Bekor qilingan summa', 'Bekor qilish sababi', 'Kechikkan'],
    income: 'Kirim',
    expense: 'Chiqim',
    transfer: 'Oʻtkazma',
    late: 'Yuborilgandan keyin',
    afterApproval: 'Tasdiqlangandan keyin',
  },
};
