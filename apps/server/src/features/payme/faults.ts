const FAULTS = {
  notPost: [-32300, 'Only POST is accepted', 'Принимается только POST', 'Faqat POST qabul qilinadi'],
  badJson: [-32700, 'The JSON cannot be read', 'Не удалось прочитать JSON', 'JSON oʻqilmadi'],
  badRequest: [-32600, 'A field is missing or wrong', 'Поле отсутствует или неверно', 'Maydon yoʻq yoki notoʻgʻri'],
  unknownMethod: [-32601, 'Unknown method', 'Неизвестный метод', 'Nomaʼlum metod'],
  denied: [-32504, 'Access denied', 'Доступ запрещён', 'Ruxsat yoʻq'],
  ourFailure: [-32400, 'The service is unavailable', 'Сервис недоступен', 'Xizmat ishlamayapti'],
  wrongAmount: [-31001, 'Wrong amount', 'Неверная сумма', 'Summa notoʻgʻri'],
  unknownTransaction: [-31003, 'Transaction not found', 'Транзакция не найдена', 'Tranzaksiya topilmadi'],
  wrongState: [-31008, 'This cannot be done now', 'Операция невозможна', 'Amalni bajarib boʻlmaydi'],
  unknownDriver: [-31050, 'Driver not found', 'Водитель не найден', 'Haydovchi topilmadi'],
  ambiguousDriver: [
    -31051,
    'Several drivers match. Enter the phone number',
    'Найдено несколько водителей. Введите номер телефона',
    'Bir nechta haydovchi topildi. Telefon raqamini kiriting',
  ],
} as const;

/** An error as the Merchant API words it. */
export interface Fault {
  error: { code: number; message: string | Record<'en' | 'ru' | 'uz', string>; data?: string };
}

export function fault(name: keyof typeof FAULTS, data?: string): Fault {
  const [code, en, ru, uz] = FAULTS[name];
  return { error: { code, message: { en, ru, uz }, data } };
}

/** SetFiscalData has codes of its own, and plain messages. */
export const fiscalFaults = {
  unknownReceipt: { error: { code: -32001, message: 'Receipt not found' } },
  badParameters: { error: { code: -32602, message: 'Invalid parameters' } },
} satisfies Record<string, Fault>;
