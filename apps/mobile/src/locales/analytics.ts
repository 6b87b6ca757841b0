import type { Texts } from './types';

export const texts = {
  title: ['Analytics', 'Аналитика', 'Tahlil'],
  abc: ['ABC', 'ABC', 'ABC'],
  xyz: ['XYZ', 'XYZ', 'XYZ'],
  matrix: ['Matrix', 'Матрица', 'Matritsa'],
  top: ['Top', 'Топ', 'Top'],
  topOf: ['Top {{size}}', 'Топ-{{size}}', 'Top {{size}}'],
  topByProfit: ['Top by profit', 'Топ по прибыли', 'Foyda boʻyicha top'],
  revenue: ['Revenue', 'Выручка', 'Tushum'],
  revenueOf: ['Revenue {{revenue, money}}', 'Выручка {{revenue, money}}', 'Tushum {{revenue, money}}'],
  products: ['Products', 'Товаров', 'Mahsulotlar'],
  abcRule: [
    'By revenue: A up to {{A}}% of the running share, B up to {{B}}%, C the rest.',
    'По выручке: A — до {{A}}% нарастающим итогом, B — до {{B}}%, C — остальное.',
    'Tushum boʻyicha: A — jamlanma ulushning {{A}}% igacha, B — {{B}}% gacha, C — qolgani.',
  ],
  xyzRule: [
    'By how much weekly sales vary: X up to {{X}}%, Y up to {{Y}}%, Z the rest.',
    'По разбросу недельных продаж: X — до {{X}}%, Y — до {{Y}}%, Z — остальное.',
    'Haftalik savdo tebranishi boʻyicha: X — {{X}}% gacha, Y — {{Y}}% gacha, Z — qolgani.',
  ],
  matrixRule: [
    'A earns most and X sells most steadily. Tap a cell for its products.',
    'A приносит больше всего, X продаётся ровнее всего. Нажмите на ячейку, чтобы увидеть товары.',
    'A eng koʻp tushum beradi, X eng barqaror sotiladi. Mahsulotlarni koʻrish uchun katakni bosing.',
  ],
  shares: [
    'Share {{share}}\nRunning {{running}}',
    'Доля {{share}}\nИтог {{running}}',
    'Ulush {{share}}\nJami {{running}}',
  ],
  sold: [
    'Sold {{qty}} · weeks: {{weeks}}',
    'Продано {{qty}} · недель: {{weeks}}',
    'Sotilgan {{qty}} · {{weeks}} hafta',
  ],
  cell: ['{{cell}}, products: {{products}}', '{{cell}}, товаров: {{products}}', '{{cell}}, {{products}} ta mahsulot'],
  noSales: [
    'No sales in this period. Choose another.',
    'За этот период продаж нет. Выберите другой.',
    'Bu davrda savdo yoʻq. Boshqa davrni tanlang.',
  ],
  noProfit: [
    'Give products a cost to see their profit.',
    'Укажите себестоимость товаров, чтобы видеть прибыль.',
    'Foydani koʻrish uchun mahsulotlar tannarxini kiriting.',
  ],
  emptyCell: ['No products in this cell.', 'В этой ячейке нет товаров.', 'Bu katakda mahsulot yoʻq.'],
  notEnough: ['Not enough history', 'Недостаточно данных', 'Maʼlumot yetarli emas'],
  weeksNeeded: [
    'XYZ needs {{weeks}} whole weeks of sales, Monday to Sunday, within the period.',
    'Для XYZ в периоде нужны {{weeks}} полные недели продаж, с понедельника по воскресенье.',
    'XYZ uchun davr ichida dushanbadan yakshanbagacha {{weeks}} ta toʻliq savdo haftasi kerak.',
  ],
  unknownProfit: [
    'Products left out because they were sold with no cost: {{products}}',
    'Не учтено товаров, проданных без себестоимости: {{products}}',
    'Tannarxsiz sotilgani uchun hisobga olinmagan mahsulotlar: {{products}}',
  ],
} satisfies Texts;
