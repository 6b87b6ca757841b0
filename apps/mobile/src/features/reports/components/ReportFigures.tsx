import { View } from 'react-native';
import { Card, Figure, Notice } from '@/components/ui';
import { differenceTone, useWording } from '../hooks/useWording';
import { sectionsOf } from '../sections';
import type { ReportPartProps } from '../types';

export function ReportFigures({ view: { totals }, onOpen }: ReportPartProps) {
  const wording = useWording();
  const { difference, expectedCash } = totals;

  return sectionsOf(totals, wording).map(({ key: section, title, lines }) => (
    <Card key={section} title={title} className="gap-1">
      <View>
        {lines.map(({ key, topic, ...line }, index) => (
          // A line with no arrow keeps room for one, so that the amounts stand in a column.
          <View
            key={key}
            className={`min-h-11 justify-center ${topic ? '' : 'pr-6'} ${line.strong && index > 0 ? 'border-t border-divider' : ''}`}
          >
            <Figure
              {...line}
              ink={key === 'difference' && difference ? differenceTone(difference) : undefined}
              onPress={topic && (() => onOpen(topic))}
            />
          </View>
        ))}
      </View>
      {section === 'drawer' && expectedCash === null && <Notice icon="eye-off" text={wording.t('reports.blind')} />}
    </Card>
  ));
}
