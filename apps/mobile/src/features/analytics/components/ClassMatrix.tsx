import { abcClass, type MatrixCell } from '@crm/core/analytics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { tones } from '@/theme';
import { CELL_TONES } from '../constants/classes';

export type Cell = Pick<MatrixCell, 'abc' | 'xyz'>;

interface ClassMatrixProps {
  cells: MatrixCell[];
  chosen: Cell;
  onChoose: (cell: Cell) => void;
}

export function ClassMatrix({ cells, chosen, onChoose }: ClassMatrixProps) {
  const { t } = useTranslation();
  const format = useFormat();

  function box({ abc, xyz, products }: MatrixCell) {
    const cell = `${abc}${xyz}` as const;
    const isChosen = abc === chosen.abc && xyz === chosen.xyz;
    return (
      <Tap
        key={cell}
        aria-label={t('analytics.cell', { cell, products })}
        aria-pressed={isChosen}
        accessibilityState={{ selected: isChosen }}
        onPress={() => onChoose({ abc, xyz })}
        className={`min-h-14 flex-1 items-center justify-center rounded-xl ${isChosen ? 'bg-primary' : tones[CELL_TONES[cell]].tint}`}
      >
        <Text variant="label" ink={isChosen ? 'white' : CELL_TONES[cell]}>
          {cell}
        </Text>
        <Text variant="title" ink={isChosen ? 'white' : 'plain'}>
          {format.number(products)}
        </Text>
      </Tap>
    );
  }

  return (
    <Card className="gap-1.5">
      {abcClass.options.map((abc) => (
        <View key={abc} className="flex-row gap-1.5">
          {cells.filter((cell) => cell.abc === abc).map(box)}
        </View>
      ))}
      <Text variant="caption">{t('analytics.matrixRule')}</Text>
    </Card>
  );
}
