import type { branchErrors } from '@crm/core/branches';
import type { ErrorTexts, Texts } from './types';

export const texts = {
  title: ['Branches', 'Филиалы', 'Filiallar'],
  new: ['New branch', 'Новый филиал', 'Yangi filial'],
  none: [
    'Products, shifts and debts all belong to a branch.',
    'Товары, смены и долги ведутся по филиалам.',
    'Mahsulot, smena va qarzlar filial boʻyicha yuritiladi.',
  ],
  timezone: ['Timezone', 'Часовой пояс', 'Vaqt mintaqasi'],
  timeThere: ['It is {{time}} there now.', 'Сейчас там {{time}}.', 'Hozir u yerda soat {{time}}.'],
  starter: ['Starter cash categories', 'Базовые статьи кассы', 'Boshlangʻich kassa toifalari'],
  starterHint: [
    'Supplier, lunch, collection to the safe and a few more. All can be changed.',
    'Поставщик, обед, инкассация и ещё несколько. Всё можно изменить.',
    'Yetkazib beruvchi, tushlik, inkassatsiya va boshqalar. Hammasini oʻzgartirish mumkin.',
  ],
  drawer: ['The drawer', 'Касса', 'Kassa'],
  countRequired: ['Count required', 'Пересчёт обязателен', 'Sanoq majburiy'],
  countRequiredHint: [
    'A shift is submitted only with the cash counted.',
    'Смену можно сдать только после пересчёта наличных.',
    'Smena faqat naqd pul sanalgach topshiriladi.',
  ],
  blindCount: ['Blind count', 'Слепой пересчёт', 'Yopiq sanoq'],
  blindCountHint: [
    'The cashier sees the expected cash only after counting.',
    'Кассир видит ожидаемую сумму только после пересчёта.',
    'Kassir kutilgan summani faqat sanagandan keyin koʻradi.',
  ],
  roundingStep: ['Cash rounding step', 'Шаг округления наличных', 'Naqd pulni yaxlitlash qadami'],
  roundingStepHint: [
    'With 500, a buyer pays 17 000 for 17 230. Leave it empty for none.',
    'При шаге 500 за 17 230 платят 17 000. Пусто — без округления.',
    'Qadam 500 boʻlsa, 17 230 uchun 17 000 toʻlanadi. Boʻsh qolsa, yaxlitlanmaydi.',
  ],
  roundsTo: ['Rounds to {{step}}', 'Округление до {{step}}', '{{step}} gacha yaxlitlash'],
  selling: ['Selling', 'Продажи', 'Savdo'],
  discountCeiling: ['Largest discount, %', 'Наибольшая скидка, %', 'Eng katta chegirma, %'],
  discountCeilingHint: [
    'With 0, cashiers give no discounts.',
    'При 0 кассиры не дают скидок.',
    '0 boʻlsa, kassirlar chegirma bermaydi.',
  ],
  discountsTo: ['Discounts to {{percent}}%', 'Скидки до {{percent}}%', '{{percent}}% gacha chegirma'],
  cashiersAddProducts: ['Cashiers add products', 'Кассиры добавляют товары', 'Kassirlar mahsulot qoʻshadi'],
  cashiersAddProductsHint: [
    'An unknown barcode can be added at the till.',
    'Неизвестный штрихкод можно добавить прямо на кассе.',
    'Notanish shtrix-kodni kassaning oʻzida qoʻshish mumkin.',
  ],
  scalePrefix: ['Scale label prefix', 'Префикс весовых этикеток', 'Tarozi yorligʻi prefiksi'],
  scalePrefixHint: [
    "The first one to three digits of your scale's barcodes, such as 22.",
    'Первые одна–три цифры штрихкода с ваших весов, например 22.',
    'Tarozingiz shtrix-kodining dastlabki bir-uch raqami, masalan 22.',
  ],
} satisfies Texts;

export const errors: ErrorTexts<typeof branchErrors> = {
  timezone_unknown: [
    'Укажите часовой пояс, например Asia/Tashkent.',
    'Vaqt mintaqasini kiriting, masalan Asia/Tashkent.',
  ],
};
