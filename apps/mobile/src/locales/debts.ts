import type { debtErrors } from '@crm/core/debts';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  debt: ['Debt', 'Долг', 'Qarz'],
  newDebt: ['New debt', 'Новый долг', 'Yangi qarz'],
  totalOwed: ['Total owed', 'Всего должны', 'Jami qarz'],
  overdueTotal: ['Overdue: {{sum, money}}', 'Просрочено: {{sum, money}}', 'Muddati oʻtgan: {{sum, money}}'],
  open: ['Open', 'Открытые', 'Ochiq'],
  overdue: ['Overdue', 'Просрочено', 'Muddati oʻtgan'],
  closed: ['Closed', 'Закрытые', 'Yopilgan'],
  repaid: ['Repaid', 'Погашен', 'Toʻlangan'],
  none_open: ['Nobody owes anything.', 'Никто ничего не должен.', 'Hech kimning qarzi yoʻq.'],
  none_overdue: ['No debt is overdue.', 'Просроченных долгов нет.', 'Muddati oʻtgan qarz yoʻq.'],
  none_closed: [
    'Repaid debts will be kept here.',
    'Здесь будут погашенные долги.',
    'Toʻlangan qarzlar shu yerda turadi.',
  ],
  due: ['Due {{day}}', 'До {{day}}', 'Muddat: {{day}}'],
  debtorName: ['Debtor name', 'Имя должника', 'Qarzdor ismi'],
  owes: ['Owes {{sum, money}}', 'Долг {{sum, money}}', 'Qarzi {{sum, money}}'],
  owesNothing: ['Owes nothing', 'Долгов нет', 'Qarzi yoʻq'],
  otherDebtor: ['Choose another debtor', 'Выбрать другого должника', 'Boshqa qarzdorni tanlash'],
  dueDate: ['Due date', 'Срок оплаты', 'Toʻlov muddati'],
  inDays: ['In {{days}} days', 'Через {{days}} дн.', '{{days}} kunda'],
  priority: ['Priority', 'Приоритет', 'Muhimlik'],
  low: ['Low', 'Низкий', 'Past'],
  normal: ['Normal', 'Обычный', 'Oddiy'],
  high: ['High', 'Высокий', 'Yuqori'],
  lowPriority: ['Low priority', 'Низкий приоритет', 'Muhim emas'],
  highPriority: ['High priority', 'Важный', 'Muhim'],
  cashLent: ['Cash lent from the drawer', 'Выдано наличными из кассы', 'Kassadan naqd berilgan'],
  cashLentHint: [
    'Leave it off for goods or an old notebook debt.',
    'Не включайте для товара или старого долга из тетради.',
    'Mahsulot yoki daftardagi eski qarz uchun yoqmang.',
  ],
  remaining: ['Remaining', 'Осталось', 'Qoldi'],
  paid: ['Paid', 'Оплачено', 'Toʻlangan'],
  issued: ['Issued', 'Выдан', 'Berilgan'],
  openSale: ['Open the sale', 'Открыть продажу', 'Savdoni ochish'],
  call: ['Call', 'Позвонить', 'Qoʻngʻiroq qilish'],
  history: ['Payment history', 'История платежей', 'Toʻlovlar tarixi'],
  noPayments: ['No payments yet.', 'Платежей пока нет.', 'Hali toʻlov yoʻq.'],
  goodsReturned: ['Goods returned', 'Возврат товара', 'Mahsulot qaytarilgan'],
  acceptPayment: ['Accept payment', 'Принять платёж', 'Toʻlovni qabul qilish'],
  inFull: ['In full: {{sum, money}}', 'Весь остаток: {{sum, money}}', 'Toʻliq: {{sum, money}}'],
  accepted: ['Accepted {{sum, money}}', 'Принято {{sum, money}}', '{{sum, money}} qabul qilindi'],
  voidPayment: ['Void the payment', 'Аннулировать платёж', 'Toʻlovni bekor qilish'],
  voidDebt: ['Void the debt', 'Аннулировать долг', 'Qarzni bekor qilish'],
  needsShift: [
    'Debts and payments go into a shift. Open one first.',
    'Долги и платежи записываются в смену. Сначала откройте её.',
    'Qarz va toʻlovlar smenaga yoziladi. Avval smenani oching.',
  ],
  toCashDesk: ['Go to the cash desk', 'Перейти в кассу', 'Kassaga oʻtish'],
} satisfies Texts;

export const errors: ErrorTexts<typeof debtErrors> = {
  debtor_needed: ['Выберите должника или введите имя.', 'Qarzdorni tanlang yoki ismini kiriting.'],
  overpayment: [
    'Платёж больше остатка долга: {{remaining, money}}.',
    'Toʻlov qarz qoldigʻidan koʻp: {{remaining, money}}.',
  ],
  debt_has_payments: [
    'По этому долгу есть платёж. Сначала аннулируйте его.',
    'Bu qarzda toʻlov bor. Avval uni bekor qiling.',
  ],
  debt_from_sale: ['Этот долг создан продажей. Аннулируйте продажу.', 'Bu qarz savdodan kelgan. Savdoni bekor qiling.'],
  payment_from_return: [
    'Эта запись создана возвратом. Аннулируйте возврат.',
    'Bu yozuv qaytarishdan kelgan. Qaytarishni bekor qiling.',
  ],
  payment_refunded: [
    'Этот платёж уже отдан при возврате. Сначала аннулируйте возврат.',
    'Bu toʻlov qaytarishda berib yuborilgan. Avval qaytarishni bekor qiling.',
  ],
};
