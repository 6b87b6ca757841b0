import { cashField, MAX_TEMPLATES, type CashField } from '@crm/core/cash';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, ChoiceField, Labelled, TextField, ToggleField } from '@/components/form';
import { Card, Icon, Segments, Tap, Text } from '@/components/ui';
import { CATEGORY_ICONS, iconOf } from '../constants/looks';
import type { CategoryForm } from '../hooks/useCategoryForm';
import { useKindOptions } from '../hooks/useKindOptions';

type CardProps = Pick<CategoryForm, 'control'>;

export function IdentityCard({ control }: CardProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  return (
    <Card>
      <ChoiceField control={control} name="kind" label={t('cash.kind')} options={useKindOptions()} />
      <TextField control={control} name="name" label={t('common.name')} />
      <Labelled label={t('cash.icon')}>
        <View role="radiogroup" aria-label={t('cash.icon')} className="flex-row flex-wrap gap-1.5">
          {CATEGORY_ICONS.map((icon, index) => {
            const isChosen = iconOf(icon) === iconOf(value);
            return (
              <Tap
                key={icon}
                role="radio"
                aria-label={t('cash.iconNumber', { number: index + 1 })}
                aria-checked={isChosen}
                onPress={() => onChange(icon)}
                className={`h-11 min-w-11 grow basis-[14%] items-center justify-center rounded-xl ${isChosen ? 'bg-primary' : 'bg-tint-grey'}`}
              >
                <Icon name={iconOf(icon)} ink={isChosen ? 'white' : 'plain'} />
              </Tap>
            );
          })}
        </View>
      </Labelled>
      <ToggleField control={control} name="isTransfer" label={t('cash.transfer')} hint={t('cash.transferHint')} />
    </Card>
  );
}

const USES = ['off', 'optional', 'required'] as const;
type Use = (typeof USES)[number];

export function FieldsCard({ control }: CardProps) {
  const { t } = useTranslation();
  const shown = useController({ control, name: 'fields' }).field;
  const required = useController({ control, name: 'requiredFields' }).field;
  const options = USES.map((value) => ({ value, label: t(`cash.${value}`) }));

  const askedAs = (field: CashField): Use =>
    !shown.value.includes(field) ? 'off' : required.value.includes(field) ? 'required' : 'optional';
  function ask(changed: CashField, use: Use) {
    const after = (field: CashField) => (field === changed ? use : askedAs(field));
    shown.onChange(cashField.options.filter((field) => after(field) !== 'off'));
    required.onChange(cashField.options.filter((field) => after(field) === 'required'));
  }

  return (
    <Card title={t('cash.fields')}>
      <Text variant="caption">{t('cash.fieldsHint')}</Text>
      {cashField.exclude(['amount']).options.map((field) => (
        <View key={field} role="group" aria-label={`${t('cash.fields')}: ${t(`cash.${field}`)}`} className="gap-3">
          <Labelled label={t(`cash.${field}`)} hint={field === 'driver' ? t('cash.driverHint') : undefined}>
            <Segments options={options} value={askedAs(field)} onChange={(use) => ask(field, use)} />
          </Labelled>
          {field === 'tariff' && askedAs(field) !== 'off' && (
            <TextField
              control={control}
              name="tariffs"
              label={t('cash.tariffs')}
              hint={t('cash.tariffsHint')}
              multiline
            />
          )}
        </View>
      ))}
    </Card>
  );
}

/** There is always an empty slot to go on with, and emptying a slot removes its template. */
export function TemplatesCard({ control }: CardProps) {
  const { t } = useTranslation();
  const filled = useWatch({ control, name: 'templates' }).map(Boolean).lastIndexOf(true) + 1;
  const slots = Math.min(MAX_TEMPLATES, 2 * Math.floor(filled / 2) + 2);
  return (
    <Card title={t('cash.templates')}>
      <Text variant="caption">{t('cash.templatesHint')}</Text>
      <View className="flex-row flex-wrap gap-3">
        {Array.from({ length: slots }, (_, index) => (
          <View key={index} className="grow basis-2/5">
            <AmountField
              control={control}
              name={`templates.${index}`}
              label={t('cash.template', { number: index + 1 })}
              nullable
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
