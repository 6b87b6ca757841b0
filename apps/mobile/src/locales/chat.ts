import type { chatErrors } from '@crm/core/chat';
import type { mediaErrors } from '@crm/core/media';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Chat', 'Чат', 'Chat'],
  newThread: ['New message', 'Новое сообщение', 'Yangi xabar'],
  noRooms: [
    'Write to a colleague to start a chat.',
    'Напишите коллеге, чтобы начать чат.',
    'Suhbatni boshlash uchun hamkasbingizga yozing.',
  ],
  noColleagues: [
    'There is nobody else to write to yet.',
    'Пока некому написать.',
    'Hozircha yozish uchun hech kim yoʻq.',
  ],
  noMessages: ['No messages yet', 'Сообщений пока нет', 'Hozircha xabar yoʻq'],
  writeFirst: ['Write a message', 'Написать сообщение', 'Xabar yozish'],
  message: ['Message', 'Сообщение', 'Xabar'],
  send: ['Send', 'Отправить', 'Yuborish'],
  sending: ['Sending…', 'Отправляется…', 'Yuborilmoqda…'],
  notSent: ['Not sent', 'Не отправлено', 'Yuborilmadi'],
  attach: ['Send a photo', 'Отправить фото', 'Rasm yuborish'],
  photo: ['Photo', 'Фото', 'Rasm'],
  photoFrom: ['Photo from {{name}}', 'Фото от: {{name}}', '{{name}} yuborgan rasm'],
} satisfies Texts;

export const errors: ErrorTexts<typeof chatErrors & typeof mediaErrors> = {
  chat_with_self: ['Выберите кого-нибудь, кроме себя.', 'Oʻzingizdan boshqa odamni tanlang.'],
  not_an_image: ['Этот файл — не изображение JPEG, PNG, WebP или GIF.', 'Bu fayl JPEG, PNG, WebP yoki GIF rasm emas.'],
};
