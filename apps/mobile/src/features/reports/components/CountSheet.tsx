import { scale, subtract, ZERO, type Money } from '@crm/core/money';
import { BANKNOTES, countBanknotes } from '@crm/core/reports';
import { useState } from 'react';
import { View } from 'react-native';
import { AmountBox, BareInput, boxClass, isAmount } from '@/components/form';
import { Button, ErrorNotice, Figure, Notice, Segments, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { differenceTone, useWording } from '../hooks/useWording';

interface Tally {
  notes: string[];
  loose: string;
}

const EMPTY_TALLY: Tally = { notes: BANKNOTES.map(() => ''), loose: '' };
const MOST_NOTE_DIGITS = 5;

const isEmpty = ({ notes, loose }: Tally) => [...notes, loose].join('') === '';

function totalOf(tally: Tally): Money | undefined {
  const loose = tally.loose || ZERO;
  return isEmpty(tally) || !isAmount(loose) ? undefined : countBanknotes(tally.notes.map(Number), loose);
}

function BanknoteRows({ tally, onChange }: { tally: Tally; onChange: (tally: Tally) => void }) {
  const { t, format } = useWording();
  const setNotes = (index: number, text: string) =>
    onChange({ ...tally, notes: tally.notes.map((count, at) => (at === index ? text.replace(/\D/g, '') : count)) });

  return (
    <View className="gap-1.5">
      {BANKNOTES.map((note, index) => {
        const count = tally.notes[index] ?? '';
        return (
          <View key={note} className="flex-row items-center gap-2">
            <Text variant="strong" className="min-w-[88px] text-right">{`${format.shortMoney(note)} ×`}</Text>
            <BareInput
              aria-label={t('reports.notesOf', { note: format.shortMoney(note) })}
              inputMode="numeric"
              maxLength={MOST_NOTE_DIGITS}
              placeholder="0"
              value={count}
              onChangeText={(text) => setNotes(index, text)}
              className={`w-20 text-center ${boxClass()}`}
            />
            <Text ink="grey" className="flex-1 text-right">
              {count && format.shortMoney(scale(note, count))}
            </Text>
          </View>
        );
      })}
      <AmountBox label={t('reports.loose')} value={tally.loose} onChange={(loose) => onChange({ ...tally, loose })} />
    </View>
  );
}

interface CountSheetProps {
  /** Null while a blind count withholds it. */
  expected: Money | null;
  /** Shown when the branch asks for the count, which then submits the report too. */
  beforeSubmit: boolean;
  onSave: (countedCash: Money) => Promise<unknown>;
  onClose: () => void;
}

export function CountSheet({ expected, beforeSubmit, onSave, onClose }: CountSheetProps) {
  const { t, names, format, verdict } = useWording();
  const [way, setWay] = useState<'typed' | 'byBanknote'>('typed');
  const [typed, setTyped] = useState('');
  const [tally, setTally] = useState(EMPTY_TALLY);
  const counted = way === 'typed' ? (isAmount(typed) ? typed : undefined) : totalOf(tally);
  const difference = counted && expected && subtract(counted, expected);
  const save = useAction(async (amount: Money) => {
    await onSave(amount);
    onClose();
  });

  const footer = (
    <>
      {way === 'byBanknote' && <Figure strong label={t('common.total')} value={format.money(counted ?? ZERO)} />}
      {expected !== null && (
        <Notice
          tone={difference ? differenceTone(difference) : 'grey'}
          icon={difference === ZERO ? 'checkmark-circle' : undefined}
          title={difference ? verdict(difference) : undefined}
          text={`${names.figure.expectedCash}: ${format.money(expected)}`}
        />
      )}
      <ErrorNotice error={save.error} />
      <Button
        label={t(beforeSubmit ? 'reports.saveAndSubmit' : 'reports.saveCount')}
        disabled={!counted}
        busy={save.isBusy}
        onPress={() => counted && save.run(counted)}
      />
    </>
  );

  return (
    <Sheet title={t('reports.countTitle')} dirty={typed !== '' || !isEmpty(tally)} footer={footer} onClose={onClose}>
      {beforeSubmit && <Text ink="grey">{t('reports.countFirst')}</Text>}
      <Segments
        value={way}
        onChange={setWay}
        options={(['typed', 'byBanknote'] as const).map((value) => ({ value, label: t(`reports.${value}`) }))}
      />
      {way === 'typed' ? (
        <AmountBox autoFocus label={names.figure.countedCash} value={typed} onChange={setTyped} />
      ) : (
        <BanknoteRows tally={tally} onChange={setTally} />
      )}
    </Sheet>
  );
}
