import type { staffErrors } from '@crm/core/staff';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Employees', 'Сотрудники', 'Xodimlar'],
  new: ['New employee', 'Новый сотрудник', 'Yangi xodim'],
  none: [
    'Everyone signs in with a login that you issue.',
    'Каждый входит с логином, который выдаёте вы.',
    'Har kim siz bergan login bilan kiradi.',
  ],
  name: ['Name', 'Имя', 'Ism'],
  login: ['Login', 'Логин', 'Login'],
  password: ['Password', 'Пароль', 'Parol'],
  passwordHint: [
    'At least 8 characters. Pass it on now: it is not shown again.',
    'Не меньше 8 символов. Передайте его сейчас: больше он не покажется.',
    'Kamida 8 ta belgi. Uni hozir ayting: qayta koʻrsatilmaydi.',
  ],
  newPassword: ['New password', 'Новый пароль', 'Yangi parol'],
  newPasswordHint: [
    'Leave it empty to keep the old one. A new one signs them out everywhere.',
    'Оставьте пустым, чтобы не менять. Новый пароль завершит все сеансы.',
    'Oʻzgartirmaslik uchun boʻsh qoldiring. Yangi parol barcha seanslarni tugatadi.',
  ],
  role: ['Role', 'Роль', 'Rol'],
  employee: ['Employee', 'Сотрудник', 'Xodim'],
  admin: ['Administrator', 'Администратор', 'Administrator'],
  adminHint: [
    'Administrators see and manage every branch.',
    'Администраторы видят все филиалы и управляют ими.',
    'Administratorlar barcha filiallarni koʻradi va boshqaradi.',
  ],
  branches: ['Works in', 'Работает в', 'Ish joyi'],
  noBranch: ['No branch', 'Без филиала', 'Filialsiz'],
  noBranchHint: [
    'Without a branch, no shift can be opened.',
    'Без филиала нельзя открыть смену.',
    'Filialsiz smena ochib boʻlmaydi.',
  ],
  active: ['Can sign in', 'Может входить', 'Kira oladi'],
  activeHint: [
    'Turning this off signs them out at once. Their records stay.',
    'Отключение сразу завершит все сеансы. Записи сохранятся.',
    'Oʻchirilsa, barcha seanslar darhol tugaydi. Yozuvlar saqlanadi.',
  ],
  inactive: ['Deactivated', 'Отключён', 'Oʻchirilgan'],
} satisfies Texts;

export const errors: ErrorTexts<typeof staffErrors> = {
  login_taken: ['Логин «{{login}}» уже занят.', '«{{login}}» logini band.'],
  last_admin: ['Нельзя убрать последнего администратора.', 'Oxirgi administratorni olib tashlab boʻlmaydi.'],
};
