import { paymeApi, type PaymeRegister } from '@crm/core/payme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout';
import { IconTile, Pill, Row } from '@/components/ui';
import { usePages } from '@/services/queries';
import { RegisterSheet } from './RegisterSheet';

export function Registers() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ register?: PaymeRegister }>();
  return (
    <>
      <List
        rows={usePages(paymeApi.registers, { query: {} })}
        keyOf={({ id }) => id}
        row={(register) => (
          <Row
            leading={<IconTile name="card-outline" tone="green" />}
            title={register.name}
            caption={register.merchantId}
            pills={register.isTest && <Pill label={t('payme.test')} tone="purple" />}
            onPress={() => setEditing({ register })}
          />
        )}
        blank={{ icon: 'card-outline', hint: t('payme.noRegisters') }}
        add={{ label: t('payme.addRegister'), onPress: () => setEditing({}) }}
      />
      {editing && <RegisterSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
