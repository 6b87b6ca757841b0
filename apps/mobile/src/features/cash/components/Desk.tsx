import type { CashCategory, EntryLayout } from '@crm/core/cash';
import type { Shift } from '@crm/core/shifts';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout';
import { confirmOverdraft, useDrawer } from '@/components/records';
import { Blank, ChipChoice, Segments, toast } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useUser } from '@/services/session';
import { till, useShiftRecords } from '@/services/till';
import { iconOf, toneOf } from '../constants/looks';
import { useCategoryChoice } from '../hooks/useCategoryChoice';
import { useEntryForm } from '../hooks/useEntryForm';
import { useKindOptions } from '../hooks/useKindOptions';
import { AmountPad } from './AmountPad';
import { DrawerStrip } from './DrawerStrip';
import { EntryFields } from './EntryFields';
import { EntryRow, signedAmount } from './EntryRow';
import { EntrySheet } from './EntrySheet';

const NO_LAYOUT: EntryLayout = {
  kind: 'expense',
  fields: [],
  requiredFields: [],
  tariffs: [],
  templates: [],
  isTransfer: false,
};
/** Below this height, or above this many, the categories keep to one line so that the fields stay in view. */
const WRAPPED = { fromHeight: 760, upToCount: 9 };

const asOption = (category: CashCategory) => ({
  value: category.id,
  label: category.name,
  icon: iconOf(category.icon),
  tone: toneOf(category),
});

function NoCategories() {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const action = isAdmin && { label: t('cash.categories'), onPress: () => router.push('/cash-categories') };
  return (
    <Blank icon="pricetags-outline" hint={t(isAdmin ? 'cash.noCategories' : 'cash.askForCategory')} action={action} />
  );
}

interface DeskProps {
  shift: Shift;
  /** For a page of its own; the tab has the shell's bar. */
  title?: string;
  onSaved?: () => void;
}

export function Desk({ shift, title, onSaved }: DeskProps) {
  const format = useFormat();
  const isTall = useWindowDimensions().height >= WRAPPED.fromHeight;
  const { kind, categories, chosen, chooseKind, chooseCategory } = useCategoryChoice();
  const entries = useShiftRecords(shift.id).cashOperations;
  const drawer = useDrawer(shift);
  const [openId, setOpenId] = useState<string>();
  const scroller = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);

  const form = useEntryForm(chosen ?? NO_LAYOUT, async (entry) => {
    if (!chosen || !(await confirmOverdraft({ ...entry, kind }, drawer))) return false;
    const saved = await till.recordCash({ ...entry, shiftId: shift.id, categoryId: chosen.id });
    scroller.current?.scrollTo({ y: 0 });
    toast(`${saved.categoryName}: ${format.signedMoney(signedAmount(saved))}`);
    onSaved?.();
    return true;
  });
  const {
    reset,
    getValues,
    formState: { submitCount, errors, isDirty },
  } = form;
  const hasFieldError = Object.keys(errors).some((name) => name !== 'amount');

  // On a small phone the field that stopped the save may be hidden behind the keypad.
  useEffect(() => {
    if (hasFieldError) scroller.current?.scrollTo({ y: fieldsTop.current });
  }, [hasFieldError, submitCount]);

  // What was typed survives a change of mind, but a tariff or driver belongs to the category it was picked under.
  useEffect(() => {
    reset({ ...getValues(), tariff: '', driverId: null }, { keepDefaultValues: true });
  }, [chosen?.id, reset, getValues]);

  const open = entries.find(({ id }) => id === openId);
  const last = entries.at(-1);
  // On a small phone the drawer gives its place to the first field, which the keypad would hide.
  const strip = <DrawerStrip shiftId={shift.id} drawer={drawer} count={entries.length} />;
  return (
    <Screen title={title} dirty={isDirty} scroll={false} footer={chosen && <AmountPad form={form} layout={chosen} />}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-3 py-2"
      >
        {isTall && strip}
        <View
          className="gap-1"
          onLayout={({ nativeEvent: { layout } }) => (fieldsTop.current = layout.y + layout.height)}
        >
          <Segments options={useKindOptions()} value={kind} onChange={chooseKind} />
          <ChipChoice
            wrap={isTall && categories.length <= WRAPPED.upToCount}
            options={categories.map(asOption)}
            value={chosen?.id}
            onChange={chooseCategory}
          />
        </View>
        {chosen ? <EntryFields control={form.control} layout={chosen} categoryId={chosen.id} /> : <NoCategories />}
        {!isTall && strip}
        {last && <EntryRow entry={last} title={last.categoryName} onPress={() => setOpenId(last.id)} />}
      </ScrollView>
      {open && <EntrySheet entry={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
