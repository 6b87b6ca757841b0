import type { paymeErrors } from '@crm/core/payme';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  receipts: ['Receipts', 'Чеки', 'Cheklar'],
  analytics: ['Analytics', 'Аналитика', 'Tahlil'],
  registers: ['Registers', 'Кассы', 'Kassalar'],
  receipt: ['Receipt', 'Чек', 'Chek'],
  register: ['Register', 'Касса', 'Kassa'],
  noReceipts: [
    'Payments appear here once a register is added and drivers pay.',
    'Чеки появятся, когда вы добавите кассу и водители начнут платить.',
    'Kassa qoʻshilib, haydovchilar toʻlay boshlagach, cheklar shu yerda koʻrinadi.',
  ],
  noSuchReceipts: ['No receipt is in this state.', 'Таких чеков нет.', 'Bunday cheklar yoʻq.'],
  awaiting: ['Awaiting payment', 'Ждёт оплаты', 'Toʻlov kutilmoqda'],
  paid: ['Paid', 'Оплачен', 'Toʻlangan'],
  notPaid: ['Not paid', 'Не оплачен', 'Toʻlanmagan'],
  refunded: ['Refunded', 'Возвращён', 'Qaytarilgan'],
  credited: ['Credited', 'Зачислен', 'Oʻtkazilgan'],
  failed: ['Failed', 'Ошибка', 'Xato'],
  cancelled: ['Credit cancelled', 'Зачисление отменено', 'Oʻtkazma bekor'],
  test: ['Test', 'Тест', 'Sinov'],
  account: ['Payer typed', 'Указано при оплате', 'Toʻlovchi kiritgan'],
  createTime: ['Created', 'Создан', 'Yaratilgan'],
  performTime: ['Paid at', 'Время оплаты', 'Toʻlangan vaqti'],
  cancelTime: ['Cancelled at', 'Время отмены', 'Bekor qilingan vaqti'],
  receiptId: ['Payme id {{id}}', 'Номер в Payme: {{id}}', 'Payme raqami: {{id}}'],
  stillTrying: ['Still trying', 'Пробуем ещё раз', 'Qayta urinilmoqda'],
  notCredited: ['The driver was not credited', 'Деньги не зачислены водителю', 'Pul haydovchiga oʻtmadi'],
  notTakenBack: ['The credit was not taken back', 'Зачисление не удалось отменить', 'Oʻtkazmani bekor qilib boʻlmadi'],
  notRefunded: [
    'The payer has not been refunded. Assign the receipt to a driver, or refund it in Payme.',
    'Плательщику деньги не возвращены. Назначьте чек водителю или сделайте возврат в Payme.',
    'Pul toʻlovchiga qaytarilmagan. Chekni haydovchiga biriktiring yoki Payme orqali qaytaring.',
  ],
  assign: ['Assign to driver', 'Назначить водителю', 'Haydovchiga biriktirish'],
  assignQuestion: [
    '{{name}} will be credited {{amount}}.',
    '{{name}} получит на баланс {{amount}}.',
    '{{name}} balansiga {{amount}} oʻtkaziladi.',
  ],
  cancel: ['Cancel credit', 'Отменить зачисление', 'Oʻtkazmani bekor qilish'],
  cancelQuestion: [
    '{{name}} will be debited {{amount}}. This does not refund the payer.',
    'С баланса водителя {{name}} спишется {{amount}}. Плательщику деньги не вернутся.',
    '{{name}} balansidan {{amount}} yechiladi. Pul toʻlovchiga qaytmaydi.',
  ],
  takeBack: ['Debit the driver', 'Списать', 'Yechish'],
  received: ['Received', 'Получено', 'Tushum'],
  byDay: ['By day', 'По дням', 'Kunlar boʻyicha'],
  topDrivers: ['Top drivers', 'Лучшие водители', 'Eng koʻp toʻlaganlar'],
  payments: ['Payments: {{payments}}', 'Платежей: {{payments}}', 'Toʻlovlar: {{payments}}'],
  noPayments: [
    'No payments in this period. Try another.',
    'За этот период платежей нет. Выберите другой.',
    'Bu davrda toʻlov yoʻq. Boshqasini tanlang.',
  ],
  noRegisters: [
    'Add your Payme register to take drivers’ payments.',
    'Добавьте кассу Payme, чтобы принимать платежи водителей.',
    'Haydovchilar toʻlovini qabul qilish uchun Payme kassasini qoʻshing.',
  ],
  addRegister: ['Add register', 'Добавить кассу', 'Kassa qoʻshish'],
  endpoint: ['Endpoint', 'Адрес для Payme', 'Payme uchun manzil'],
  endpointHint: [
    'Enter it in Payme’s cabinet, with the server’s public HTTPS address.',
    'Укажите его в кабинете Payme, с публичным HTTPS-адресом сервера.',
    'Uni Payme kabinetida serverning ochiq HTTPS manzili bilan kiriting.',
  ],
  merchantId: ['Merchant id', 'ID кассы', 'Kassa ID raqami'],
  key: ['Key', 'Ключ', 'Kalit'],
  keyHint: [
    'Leave it blank to keep the present key.',
    'Оставьте пустым, чтобы сохранить прежний.',
    'Avvalgi kalit qolishi uchun boʻsh qoldiring.',
  ],
  testKey: ['Test key', 'Тестовый ключ', 'Sinov kaliti'],
  testKeyHint: [
    'Test payments credit nobody.',
    'Тестовые платежи никому не зачисляются.',
    'Sinov toʻlovlari hech kimga oʻtkazilmaydi.',
  ],
  accountField: ['Account field', 'Поле реквизита', 'Hisob maydoni'],
  accountFieldHint: [
    'Its name in Payme, such as callsign. Drivers type a call sign or phone in it.',
    'Его имя в Payme, например callsign. Водитель вводит туда позывной или телефон.',
    'Uning Paymedagi nomi, masalan callsign. Haydovchi unga chaqiruv kodi yoki telefonini kiritadi.',
  ],
  minAmount: ['Smallest payment', 'Наименьший платёж', 'Eng kam toʻlov'],
  maxAmount: ['Largest payment', 'Наибольший платёж', 'Eng koʻp toʻlov'],
} satisfies Texts;

export const errors: ErrorTexts<typeof paymeErrors> = {
  register_limits: ['Наименьший платёж больше наибольшего.', 'Eng kam toʻlov eng koʻpidan katta.'],
  register_needs_key: [
    'Введите ключ для нового режима: тестовый и рабочий ключи разные.',
    'Yangi rejim kalitini kiriting: sinov va ish kalitlari har xil.',
  ],
  receipt_cannot_assign: [
    'Назначить можно только оплаченный чек, который не зачислен и не ждёт зачисления.',
    'Faqat toʻlangan va hali oʻtkazilmagan chekni biriktirish mumkin.',
  ],
  receipt_cannot_retry: [
    'Повторить можно только неудавшееся зачисление оплаченного чека.',
    'Faqat toʻlangan chekning xato bilan tugagan oʻtkazmasini takrorlash mumkin.',
  ],
  receipt_cannot_cancel: [
    'Отменить можно только выполненное зачисление.',
    'Faqat bajarilgan oʻtkazmani bekor qilish mumkin.',
  ],
};
