import type { ImportField } from '@crm/core/catalog';
import { textOf, type Cell } from './table.ts';

/** A lower rank wins when several columns could be one field. */
export interface Meaning {
  field: ImportField;
  rank: number;
}

const whole = (words: string) => new RegExp(`^(?:${words})$`);
const word = (words: string) => new RegExp(`(?:^| )(?:${words})(?: |$)`);

const PRICE = 'prices?|цена|цены|narxi?|narhi?|нархи?';
const RETAIL =
  'retail|sales?|selling|sell|розни\\S+|розн|продаж\\S*|реализаци\\S+|sotuv|sotish|chakana|сотув|сотиш|чакана';
const GOODS = 'product|item|goods|товара?|номенклатур[аы]|mahsulot|maxsulot|tovar|ма[хҳ]сулот';
const NAME = 'name|title|наименование|название|nomi?|nomlanishi|номи';
const COST = 'cost|cost price|cost per item|unit cost|себестоимость|tan ?narxi?|тан ?нархи?';

/** The first pattern that fits decides. Those without a field name columns that only look like one. */
const HEADINGS: [RegExp, ImportField?, number?][] = [
  [/номенклатура характеристика|ценовая группа номенклатура/, 'name'],
  [/compare at|included|low stock|optimal|reorder|^track|policy|^tax |^modifier|^available for|weight unit/],
  [/^seo |^google |^image |^option ?\d name|икпу|mxik|ikpu|тн ?вэд|^hs code|резерв/],
  [word('old|старая|eski|min|max|мин|минимальн\\S+|скидк\\S+|discount|сумма|summa|total|валюта|currency|тип цены?')],
  [/bar ?code|штрих|shtri[xh]|баркод|barkod|^(ean|upc|gtin|шк)( |\d|$)/, 'barcode'],
  [whole(COST), 'cost'],
  [/себестоим|закуп|приходн|входн|tan ?narx|тан ?нарх/, 'cost', 1],
  [word(`cost|(purchase|buy|buying|supply|supplier|kirim|kelish|kelgan|xarid|olish|кирим) (${PRICE})`), 'cost', 1],
  [word('цена (прихода|поставки|поставщика|покупки)'), 'cost', 1],
  [word('wholesale|dealer|опт|оптов\\S+|дилер\\S+|ulgurji|улгуржи|supplier|vendor|поставщика?|brand|бренда?')],
  [word(`(${RETAIL}) (${PRICE})|(${PRICE}) (${RETAIL})|^(retail|розница|розничная|chakana)`), 'price'],
  [whole(PRICE), 'price', 1],
  [word(PRICE), 'price', 2],
  [word('стоимость|ррц|rrp|msrp'), 'price', 3],
  [whole('units?|uom|unit of measure(ment)?|sold by weight|весовой( товар)?'), 'unit'],
  [/(^| )(ед|единица|единицы)( изм\S*)?$|birli[gk]|бирли[гк]/, 'unit'],
  [word('article|sku|артикул|арт|artikul|internal reference'), 'article'],
  [word('code|plu|код|kodi?|коди|reference'), 'article', 1],
  [word('stock|on hand|inventory( qty)?|остаток|остатки|qoldiq|qoldigi|[кқ]олди[кқ]'), 'stock'],
  [word('qty|quantity|количество|кол во|miqdori?|soni|ми[кқ]дори?|сони'), 'stock', 1],
  [
    word('group|category|department|группа|группы|категори[яи]|раздел|guruhi?|toifa(si)?|kategoriya(si)?|гуру[хҳ]и?'),
    'group',
  ],
  [whole('type|turi|bolim'), 'group', 1],
  [
    whole(
      'option ?\\d value|variant|variation( name)?|size|colou?r|вариант|размер|цвет|характеристика.*|olchami?|rangi?',
    ),
    'variant',
  ],
  [whole('pinned|закреплен|qadalgan'), 'pinned'],
  [whole(`((${GOODS}) )?(${NAME})( (${GOODS}))?|номенклатура`), 'name'],
  [word(NAME), 'name', 1],
  [whole(`(${GOODS})(s|ы|lar)?|продукт|блюдо`), 'name', 1],
  [whole(`((${GOODS}) )?description`), 'name', 2],
];

const LONGEST_HEADING = 120;

export const foldHeading = (cell: Cell | undefined): string =>
  textOf(cell)
    .slice(0, LONGEST_HEADING)
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/['`´ʻʼ‘’]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** What a heading in English, Russian or Uzbek stands for. */
export function meaningOf(heading: Cell | undefined): Meaning | undefined {
  const folded = foldHeading(heading);
  const [, field, rank = 0] = (folded && HEADINGS.find(([pattern]) => pattern.test(folded))) || [];
  return field && { field, rank };
}

export const fieldsNamedIn = (cells: Cell[]): number =>
  new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? [])).size;
