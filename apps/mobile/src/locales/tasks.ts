import type { taskErrors } from '@crm/core/tasks';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  task: ['Task', 'Задача', 'Vazifa'],
  open: ['Open', 'Новые', 'Yangi'],
  in_progress: ['In progress', 'В работе', 'Jarayonda'],
  review: ['Review', 'Проверка', 'Tekshiruv'],
  done: ['Done', 'Готово', 'Tayyor'],
  none_open: ['No tasks are waiting to be taken.', 'Свободных задач пока нет.', 'Hozircha boʻsh vazifa yoʻq.'],
  none_in_progress: [
    'Take an open task and it appears here.',
    'Возьмите задачу, и она появится здесь.',
    'Vazifani oling, u shu yerda koʻrinadi.',
  ],
  none_review: ['Nothing is waiting for review.', 'На проверке ничего нет.', 'Tekshiruvda hech narsa yoʻq.'],
  none_done: [
    'Accepted tasks appear here.',
    'Здесь появятся принятые задачи.',
    'Qabul qilingan vazifalar shu yerda koʻrinadi.',
  ],
  noBranch: [
    'Tasks belong to a branch, and you have none yet.',
    'Задачи относятся к филиалу, а у вас его пока нет.',
    'Vazifalar filialga tegishli, sizda esa hali filial yoʻq.',
  ],
  create: ['New task', 'Новая задача', 'Yangi vazifa'],
  title: ['Title', 'Название', 'Nomi'],
  description: ['Description', 'Описание', 'Tavsif'],
  bonus: ['Bonus', 'Бонус', 'Bonus'],
  bonusOf: ['Bonus {{amount, money}}', 'Бонус {{amount, money}}', 'Bonus {{amount, money}}'],
  deadline: ['Deadline', 'Срок', 'Muddat'],
  time: ['Time', 'Время', 'Vaqt'],
  due: ['Due {{when}}', 'До {{when}}', '{{when}} gacha'],
  late: ['Late', 'Просрочено', 'Kechikkan'],
  item: ['Checklist item {{number}}', 'Пункт {{number}}', '{{number}}-band'],
  addItem: ['Add checklist item', 'Добавить пункт', 'Band qoʻshish'],
  removeItem: ['Remove item {{number}}', 'Убрать пункт {{number}}', '{{number}}-bandni olib tashlash'],
  ticked: ['{{text}}: done', '{{text}}: выполнено', '{{text}}: bajarilgan'],
  take: ['Take', 'Взять', 'Olish'],
  send: ['Send for review', 'Отправить на проверку', 'Tekshiruvga yuborish'],
  accept: ['Accept', 'Принять', 'Qabul qilish'],
  return: ['Return', 'Вернуть', 'Qaytarish'],
  returnTitle: ['Return the task', 'Вернуть задачу', 'Vazifani qaytarish'],
  note: ['Note', 'Замечание', 'Izoh'],
  returned: ['Returned with a note', 'Возвращена с замечанием', 'Izoh bilan qaytarilgan'],
  accepted: ['Task accepted', 'Задача принята', 'Vazifa qabul qilindi'],
} satisfies Texts;

export const errors: ErrorTexts<typeof taskErrors> = {
  task_taken: ['Эту задачу уже взяли.', 'Bu vazifa allaqachon olingan.'],
  task_not_in_progress: ['Эта задача не в работе.', 'Bu vazifa jarayonda emas.'],
  task_not_in_review: ['Эта задача не ждёт проверки.', 'Bu vazifa tekshiruvni kutmayapti.'],
  checklist_unfinished: ['Сначала отметьте все пункты чек-листа.', 'Avval barcha bandlarni belgilang.'],
};
