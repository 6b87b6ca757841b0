import type { syncErrors } from '@crm/core/sync';
import type { phoneErrors } from '@/services/errors';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Sync', 'Синхронизация', 'Sinxronlash'],
  lineFailed: ['Refused by the server: {{failed}}', 'Сервер не принял: {{failed}}', 'Server qabul qilmadi: {{failed}}'],
  lineOffline: [
    'Offline. Waiting to send: {{waiting}}',
    'Нет связи. В очереди: {{waiting}}',
    'Aloqa yoʻq. Navbatda: {{waiting}}',
  ],
  lineOfflineIdle: [
    'Offline. The till keeps working.',
    'Нет связи. Касса работает.',
    'Aloqa yoʻq. Kassa ishlayveradi.',
  ],
  lineStalled: [
    'The server is busy. Waiting to send: {{waiting}}',
    'Сервер занят. В очереди: {{waiting}}',
    'Server band. Navbatda: {{waiting}}',
  ],
  progress: ['Sending: {{sent}} of {{all}}', 'Отправка: {{sent}} из {{all}}', 'Yuborilmoqda: {{sent}} / {{all}}'],
  waiting: ['Waiting to send', 'Ждут отправки', 'Yuborishni kutmoqda'],
  refused: ['Refused by the server', 'Сервер не принял', 'Server qabul qilmadi'],
  lastSynced: ['Last synced', 'Последний обмен', 'Oxirgi sinxronlash'],
  never: ['Never', 'Не было', 'Boʻlmagan'],
  syncNow: ['Sync now', 'Синхронизировать', 'Hozir sinxronlash'],
  retryAll: ['Retry all', 'Повторить все', 'Hammasini qayta yuborish'],
  allSent: [
    'Everything on this phone has reached the server.',
    'Все записи с этого телефона на сервере.',
    'Bu telefondagi barcha yozuvlar serverda.',
  ],
  unreadable: [
    'Records that this version of the app cannot read: {{unreadable}}. They are kept. Update the app.',
    'Записей, которые эта версия не может прочитать: {{unreadable}}. Они сохранены. Обновите приложение.',
    'Bu versiya oʻqiy olmaydigan yozuvlar: {{unreadable}}. Ular saqlanadi. Ilovani yangilang.',
  ],
  held: ['Held back', 'Отложено', 'Kutib turibdi'],
  opening: ['Shift opened', 'Открытие смены', 'Smena ochilishi'],
  sale: ['Sale', 'Продажа', 'Savdo'],
  product: ['New product', 'Новый товар', 'Yangi mahsulot'],
  removal: ['Removed from the cart', 'Убрано из корзины', 'Savatdan olindi'],
  return: ['Return', 'Возврат', 'Qaytarish'],
  cash: ['Cash entry', 'Кассовая операция', 'Kassa amali'],
  debt: ['New debt', 'Новый долг', 'Yangi qarz'],
  payment: ['Debt payment', 'Оплата долга', 'Qarz toʻlovi'],
  void: ['Void', 'Аннулирование', 'Bekor qilish'],
  count: ['Drawer count', 'Пересчёт кассы', 'Kassa sanogʻi'],
  submission: ['Report submitted', 'Сдача отчёта', 'Hisobot topshirish'],
  settlement: ['Record given up', 'Отказ от записи', 'Yozuvdan voz kechish'],
  move: ['Move to my open shift', 'Перенести в мою открытую смену', 'Ochiq smenamga koʻchirish'],
  moveAll: [
    'All records of this shift join the one that is open. Its opening cash, count and submission are dropped, so check the report and submit it again.',
    'Все записи этой смены перейдут в открытую. Её начальный остаток, пересчёт и сдача отменятся, поэтому проверьте отчёт и сдайте его заново.',
    'Bu smenaning barcha yozuvlari ochiq smenaga oʻtadi. Uning boshlangʻich qoldigʻi, sanogʻi va topshirilishi bekor boʻladi, hisobotni tekshirib, qayta topshiring.',
  ],
  openToMove: [
    'Open a shift in this branch, and the record can be moved to it.',
    'Откройте смену в этом филиале, и запись можно будет перенести в неё.',
    'Shu filialda smena oching, yozuvni unga koʻchirish mumkin boʻladi.',
  ],
  submitOther: [
    'Submit your open shift in the other branch, and this one is sent by itself.',
    'Сдайте открытую смену в другом филиале, и эта отправится сама.',
    'Boshqa filialdagi ochiq smenani topshiring, bunisi oʻzi yuboriladi.',
  ],
  countFirst: [
    "Open the shift's report, count the drawer and submit it again.",
    'Откройте отчёт смены, пересчитайте кассу и сдайте его снова.',
    'Smena hisobotini ochib, kassani sanang va qayta topshiring.',
  ],
  remainder: [
    'Keep {{accepted, money}} and hand back {{handedBack, money}}.',
    'Оставьте {{accepted, money}} и верните {{handedBack, money}}.',
    '{{accepted, money}} ni qoldirib, {{handedBack, money}} ni qaytaring.',
  ],
  acceptRemainder: [
    'Accept the remainder and hand back the rest',
    'Принять остаток долга, лишнее вернуть',
    'Qoldiqni qabul qilib, ortiqchasini qaytarish',
  ],
  giveUp: ['Give up', 'Отказаться', 'Voz kechish'],
  giveUpTitle: ['Give up this record?', 'Отказаться от записи?', 'Yozuvdan voz kechasizmi?'],
  giveUpHint: [
    "It will not be sent again. It stays on its shift's report with your reason, outside the totals.",
    'Она больше не будет отправляться и останется в отчёте смены с вашей причиной, вне итогов.',
    'U qayta yuborilmaydi va smena hisobotida sababingiz bilan, jamidan tashqarida qoladi.',
  ],
  handedBack: ['Money handed back', 'Деньги возвращены', 'Pul qaytarildi'],
  otherTab: [
    'The app is open in another tab. It works in one at a time.',
    'Приложение открыто в другой вкладке. Оно работает только в одной.',
    'Ilova boshqa varaqda ochiq. U faqat bittasida ishlaydi.',
  ],
  useHere: ['Use it here', 'Работать здесь', 'Shu yerda ishlash'],
} satisfies Texts;

export const errors: ErrorTexts<typeof syncErrors & Omit<typeof phoneErrors, 'offline'>> = {
  not_queueable: ['{{path}} нельзя отправить в пакете.', '{{path}} ni toʻplamda yuborib boʻlmaydi.'],
  held_back: ['Эта запись зависит от отклонённой.', 'Bu yozuv rad etilgan yozuvga bogʻliq.'],
  not_tried: [
    'Предыдущая запись не сохранилась, поэтому эта ждёт.',
    'Oldingi yozuv saqlanmadi, shuning uchun bunisi kutmoqda.',
  ],
  not_saved: [
    'Телефон не смог это сохранить. Освободите место и повторите.',
    'Telefon buni saqlay olmadi. Joy boʻshatib, qayta urinib koʻring.',
  ],
  other_tab: ['Приложение открыто в другой вкладке.', 'Ilova boshqa varaqda ochiq.'],
  no_shift: ['Сначала откройте смену.', 'Avval smenani oching.'],
  no_branch: ['Подключитесь к сети, чтобы загрузить филиал.', 'Filialni yuklash uchun tarmoqqa ulaning.'],
};
