import { notificationTexts as en, type NotificationType } from '@crm/core/notifications';
import type { Texts } from './types';

const news: Record<NotificationType, Texts[string]> = {
  shift_opened: [en.shift_opened, '{{user}}: открыта смена, {{branch}}', '{{user}} smena ochdi: {{branch}}'],
  shift_submitted: [
    en.shift_submitted,
    '{{user}}: отчёт на проверку, {{branch}}',
    '{{user}} hisobot yubordi: {{branch}}',
  ],
  shift_submitted_for_you: [
    en.shift_submitted_for_you,
    '{{user}} сдал(а) вашу смену, {{branch}}: {{reason}}',
    '{{user}} smenangizni topshirdi, {{branch}}: {{reason}}',
  ],
  shift_changed: [
    en.shift_changed,
    'Поздняя запись изменила отчёт: {{user}}, {{branch}}',
    'Kechikkan yozuv hisobotni oʻzgartirdi: {{user}}, {{branch}}',
  ],
  shift_approved: [en.shift_approved, 'Ваш отчёт утверждён: {{branch}}', 'Hisobotingiz tasdiqlandi: {{branch}}'],
  shift_rejected: [
    en.shift_rejected,
    'Ваш отчёт отклонён, {{branch}}: {{reason}}',
    'Hisobotingiz rad etildi, {{branch}}: {{reason}}',
  ],
  barcode_shared: [
    en.barcode_shared,
    '«{{name}}» добавлен на кассе со штрихкодом товара «{{other}}»',
    '«{{name}}» kassada «{{other}}» shtrix-kodi bilan qoʻshildi',
  ],
  task_created: [en.task_created, 'Новая задача: {{title}}', 'Yangi vazifa: {{title}}'],
  task_review: [
    en.task_review,
    '{{user}}: задача «{{title}}» на проверке',
    '{{user}} «{{title}}» vazifasini tekshiruvga yubordi',
  ],
  task_accepted: [en.task_accepted, 'Задача «{{title}}» принята', '«{{title}}» vazifasi qabul qilindi'],
  task_returned: [
    en.task_returned,
    'Задача «{{title}}» возвращена: {{note}}',
    '«{{title}}» vazifasi qaytarildi: {{note}}',
  ],
};

export const texts = {
  ...news,
  title: ['Notifications', 'Уведомления', 'Bildirishnomalar'],
  bell: [
    'Notifications, unread: {{number}}',
    'Уведомления, непрочитанных: {{number}}',
    'Bildirishnomalar, oʻqilmagan: {{number}}',
  ],
  unread: ['Unread: {{number}}', 'Непрочитанных: {{number}}', 'Oʻqilmagan: {{number}}'],
  new: ['New', 'Новое', 'Yangi'],
  markAll: ['Mark all as read', 'Прочитать все', 'Hammasi oʻqildi'],
  empty: [
    'News of shifts and tasks appears here.',
    'Здесь появятся события смен и задач.',
    'Smena va vazifa yangiliklari shu yerda koʻrinadi.',
  ],
} satisfies Texts;
