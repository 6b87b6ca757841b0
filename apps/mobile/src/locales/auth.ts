import type { authErrors } from '@crm/core/auth';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  tagline: ['Sales, cash desk and shifts', 'Продажи, касса и смены', 'Savdo, kassa va smenalar'],
  serverAddress: ['Server address', 'Адрес сервера', 'Server manzili'],
  addressSignsOut: [
    'Changing it signs everyone out of this phone.',
    'Если его изменить, все выйдут из приложения на этом телефоне.',
    'Oʻzgartirilsa, bu telefondagi hamma tizimdan chiqadi.',
  ],
  login: ['Login', 'Логин', 'Login'],
  password: ['Password', 'Пароль', 'Parol'],
  showTyped: ['Show what I typed', 'Показать введённое', 'Kiritilganni koʻrsatish'],
  hideTyped: ['Hide what I typed', 'Скрыть введённое', 'Kiritilganni yashirish'],
  signIn: ['Sign in', 'Войти', 'Kirish'],
  askAdmin: [
    'Your administrator issues logins and passwords.',
    'Логин и пароль выдаёт администратор.',
    'Login va parolni administrator beradi.',
  ],
  backToPin: ['Back to the PIN', 'Вернуться к PIN-коду', 'PIN-kodga qaytish'],
  endedBy_server: [
    'Your session has ended. Sign in again.',
    'Сеанс завершён. Войдите снова.',
    'Seans tugadi. Qaytadan kiring.',
  ],
  endedBy_wrongPins: [
    'Five wrong PINs. Sign in with your password.',
    'PIN-код введён неверно пять раз. Войдите по паролю.',
    'PIN-kod besh marta xato kiritildi. Parol bilan kiring.',
  ],
  unsentOnPhone: [
    'Unsent records on this phone: {{unsent}}. They go when their author signs in.',
    'На телефоне есть неотправленные записи: {{unsent}}. Они уйдут, когда войдёт их автор.',
    'Telefonda yuborilmagan yozuvlar bor: {{unsent}}. Muallifi kirganda yuboriladi.',
  ],
  setPin: ['Set a PIN', 'Придумайте PIN-код', 'PIN-kod oʻrnating'],
  setPinHint: [
    '4 to 6 digits, to unlock this phone',
    'От 4 до 6 цифр для быстрого входа',
    'Tez kirish uchun 4–6 ta raqam',
  ],
  continue: ['Continue', 'Продолжить', 'Davom etish'],
  digitsTyped: ['Digits typed: {{typed}}', 'Введено цифр: {{typed}}', 'Kiritilgan raqamlar: {{typed}}'],
  showDigits: ['Show the digits', 'Показать цифры', 'Raqamlarni koʻrsatish'],
  hideDigits: ['Hide the digits', 'Скрыть цифры', 'Raqamlarni yashirish'],
  enterPin: ['Enter your PIN', 'Введите PIN-код', 'PIN-kodni kiriting'],
  wrongPin: [
    'Wrong PIN. Tries left: {{left}}',
    'Неверный PIN. Осталось попыток: {{left}}',
    'PIN-kod xato. Qolgan urinishlar: {{left}}',
  ],
  usePassword: ['Sign in with a password', 'Войти по паролю', 'Parol bilan kirish'],
  unlock: ['Unlock the till', 'Разблокировать кассу', 'Kassani ochish'],
  usePin: ['Use the PIN', 'Ввести PIN-код', 'PIN-kod kiritish'],
  faceId: ['Face ID', 'Face ID', 'Face ID'],
  fingerprint: ['Fingerprint', 'Отпечаток пальца', 'Barmoq izi'],
  biometricsHint: ['Unlock without typing the PIN', 'Вход без ввода PIN-кода', 'PIN-kodsiz kirish'],
  noSensor: ['Not set up on this device', 'Не настроено на этом устройстве', 'Bu qurilmada sozlanmagan'],
  sharedPhone: [
    'Off while several people use this phone',
    'Отключено, пока телефоном пользуются несколько человек',
    'Telefondan bir necha kishi foydalanayotganda oʻchiq',
  ],
  biometricsRefused: [
    "You were not recognised, or the phone's settings do not allow it. The PIN still works.",
    'Вас не удалось распознать, или это запрещено в настройках телефона. PIN-код действует.',
    'Siz tanilmadingiz yoki telefon sozlamalarida ruxsat yoʻq. PIN-kod ishlayveradi.',
  ],
  changePin: ['Change PIN', 'Сменить PIN-код', 'PIN-kodni almashtirish'],
  currentPin: ['Enter your current PIN', 'Введите текущий PIN-код', 'Hozirgi PIN-kodni kiriting'],
  newPin: [
    'Enter a new PIN of 4 to 6 digits',
    'Введите новый PIN-код: от 4 до 6 цифр',
    'Yangi PIN-kodni kiriting: 4–6 ta raqam',
  ],
  pinChanged: ['PIN changed', 'PIN-код изменён', 'PIN-kod almashtirildi'],
} satisfies Texts;

export const errors: ErrorTexts<typeof authErrors> = {
  wrong_credentials: ['Неверный логин или пароль.', 'Login yoki parol xato.'],
  wrong_password: ['Текущий пароль неверен.', 'Hozirgi parol xato.'],
  too_many_attempts: [
    'Слишком много неудачных попыток. Повторите через {{minutes}} мин.',
    'Xato urinishlar juda koʻp. {{minutes}} daqiqadan keyin urinib koʻring.',
  ],
};
