import type { Texts } from './types';

export const texts = {
  title: ['Settings', 'Настройки', 'Sozlamalar'],
  theme: ['Theme', 'Тема', 'Mavzu'],
  system: ['System', 'Системная', 'Tizim'],
  light: ['Light', 'Светлая', 'Yorugʻ'],
  dark: ['Dark', 'Тёмная', 'Qorongʻi'],
  language: ['Language', 'Язык', 'Til'],
  security: ['Security', 'Безопасность', 'Xavfsizlik'],
  changePassword: ['Change password', 'Сменить пароль', 'Parolni almashtirish'],
  currentPassword: ['Current password', 'Текущий пароль', 'Hozirgi parol'],
  newPassword: ['New password', 'Новый пароль', 'Yangi parol'],
  newPasswordHint: [
    'At least 8 characters. Your other phones will be signed out.',
    'Не меньше 8 символов. На других телефонах придётся войти заново.',
    'Kamida 8 ta belgi. Boshqa telefonlarda qaytadan kirish kerak boʻladi.',
  ],
  passwordChanged: ['Password changed', 'Пароль изменён', 'Parol almashtirildi'],
  sharedPhone: ['Shared phone', 'Общий телефон', 'Umumiy telefon'],
  switch: ['Lock or switch cashier', 'Заблокировать или сменить кассира', 'Qulflash yoki kassirni almashtirish'],
  add: ['Add a cashier', 'Добавить кассира', 'Kassir qoʻshish'],
  signOut: ['Sign out', 'Выйти', 'Chiqish'],
  signOutTitle: ['Sign out of this phone?', 'Выйти на этом телефоне?', 'Bu telefonda tizimdan chiqasizmi?'],
  signOutHint: [
    'You will need your password and a connection to sign in again.',
    'Чтобы войти снова, понадобятся пароль и связь.',
    'Qayta kirish uchun parol va aloqa kerak boʻladi.',
  ],
  signOutUnsent: [
    'Records not sent yet: {{unsent}}. They stay on this phone and go when you sign in here again.',
    'Ещё не отправлено записей: {{unsent}}. Они останутся на телефоне и уйдут, когда вы снова войдёте на нём.',
    'Hali yuborilmagan yozuvlar: {{unsent}}. Ular telefonda qoladi va shu yerda qayta kirganingizda yuboriladi.',
  ],
} satisfies Texts;
