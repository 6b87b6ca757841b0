import type { Texts } from './types';

export const texts = {
  title: ['Set up your shop', 'Настройте магазин', 'Doʻkonni sozlang'],
  progress: ['{{done}} of {{all}} done', 'Готово {{done}} из {{all}}', '{{all}} tadan {{done}} tasi tayyor'],
  hide: ['Hide the guide', 'Скрыть подсказки', 'Yoʻriqnomani yashirish'],
  branch: ['Create your first branch', 'Создайте первый филиал', 'Birinchi filialni yarating'],
  product: ['Add a product', 'Добавьте товар', 'Mahsulot qoʻshing'],
  category: ['Add a cash category', 'Добавьте статью кассы', 'Kassa toifasini qoʻshing'],
  employee: ['Add an employee', 'Добавьте сотрудника', 'Xodim qoʻshing'],
} satisfies Texts;
