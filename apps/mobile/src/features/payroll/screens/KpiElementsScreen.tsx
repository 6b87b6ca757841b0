import { payrollApi, type KpiElement } from '@crm/core/payroll';
import { useTranslation } from 'react-i18next';
import { List, Screen, useEditor } from '@/components/layout';
import { IconTile, Pill, Row } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { KpiElementSheet } from '../components/KpiElementSheet';

export function KpiElementsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const elements = usePages(payrollApi.elements, { query: {} });
  const editor = useEditor<KpiElement>();

  return (
    <Screen title={t('payroll.elements')} scroll={false}>
      <List
        rows={elements}
        keyOf={({ id }) => id}
        row={(element) => (
          <Row
            leading={<IconTile name="speedometer-outline" tone={element.archived ? 'grey' : 'blue'} />}
            title={element.name}
            caption={`${t('payroll.targetOf', { target: format.number(element.target) })} · ${t(`payroll.${element.source}`)}`}
            pills={element.archived && <Pill label={t('common.archived')} />}
            value={format.money(element.weight)}
            onPress={() => editor.open(element)}
          />
        )}
        blank={{ icon: 'speedometer-outline', hint: t('payroll.noElements') }}
        add={{ label: t('payroll.newElement'), onPress: () => editor.open() }}
      />
      {editor.isOpen && <KpiElementSheet element={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
