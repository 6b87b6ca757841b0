import { branchesApi, type Branch } from '@crm/core/branches';
import { useTranslation } from 'react-i18next';
import { List, Screen, useEditor } from '@/components/layout';
import { IconTile, Pill, Row, toneFor } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { BranchSheet } from '../components/BranchSheet';

function BranchRow({ branch, onPress }: { branch: Branch; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = [
    branch.countRequired && t('branches.countRequired'),
    branch.blindCount && t('branches.blindCount'),
    branch.roundingStep !== null && t('branches.roundsTo', { step: format.shortMoney(branch.roundingStep) }),
    branch.discountCeiling > 0 && t('branches.discountsTo', { percent: format.number(branch.discountCeiling) }),
    branch.cashiersAddProducts && t('branches.cashiersAddProducts'),
  ];
  return (
    <Row
      leading={<IconTile name="storefront-outline" tone={toneFor(branch.name)} />}
      title={branch.name}
      caption={branch.timezone}
      pills={settings.map((label) => label && <Pill key={label} label={label} />)}
      onPress={onPress}
    />
  );
}

export function BranchesScreen() {
  const { t } = useTranslation();
  const branches = usePages(branchesApi.list, { query: {} });
  const editor = useEditor<Branch>();

  return (
    <Screen title={t('branches.title')} scroll={false}>
      <List
        rows={branches}
        keyOf={({ id }) => id}
        row={(branch) => <BranchRow branch={branch} onPress={() => editor.open(branch)} />}
        blank={{ icon: 'storefront-outline', hint: t('branches.none') }}
        add={{ label: t(branches.items?.length ? 'branches.new' : 'setup.branch'), onPress: editor.open }}
      />
      {editor.isOpen && <BranchSheet branch={editor.item} onSaved={editor.finish} onClose={editor.close} />}
    </Screen>
  );
}
