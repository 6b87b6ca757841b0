import type { Branch } from '@crm/core/branches';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/layout';
import {
  Blank,
  Button,
  ErrorNotice,
  IconButton,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Skeleton,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks';
import { ImportCounts, RowErrors } from '../components/ImportOutcome';
import { ImportReview } from '../components/ImportReview';
import { WithBranch } from '../components/WithBranch';
import { useImport, type ImportFlow } from '../hooks/useImport';

/** The bar's part for sending the file; the rest is for saving its rows. */
const UPLOAD_SHARE = 0.2;

function Progress({ uploaded, done, total }: ImportFlow['progress']) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const label = total
    ? t('catalog.savedRows', { done: number(done), total: number(total) })
    : t(uploaded < 1 ? 'catalog.sending' : 'catalog.reading');
  return (
    <View className="min-h-12 justify-center gap-2">
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} share={uploaded * UPLOAD_SHARE + (total && done / total) * (1 - UPLOAD_SHARE)} />
    </View>
  );
}

function Footer({ flow: { draft, preview, result, reading, pick, save, progress, choose } }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  if (save.isBusy) return <Progress {...progress} />;
  const hasRows = !!preview && preview.created + preview.updated > 0;
  return (
    <>
      <ErrorNotice error={pick.error ?? reading.error ?? save.error} />
      {!draft ? (
        <Button icon="document-attach-outline" label={t('catalog.chooseFile')} onPress={pick.run} />
      ) : result ? (
        <Button label={t('common.done')} onPress={goBack} />
      ) : reading.isError ? (
        <Button kind="outline" label={t('common.retry')} onPress={() => choose({})} />
      ) : (
        <Button
          label={t(reading.isPending ? 'catalog.reading' : 'catalog.import')}
          busy={reading.isPending}
          disabled={!hasRows && !reading.isPending}
          onPress={save.run}
        />
      )}
    </>
  );
}

function Import({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const flow = useImport(branch.id);
  const { draft, preview, result, reading, pick, save } = flow;

  const file = draft && (
    <Row
      leading={<IconTile name="document-text-outline" tone="green" />}
      title={draft.fileName}
      caption={t('catalog.intoBranch', { name: branch.name })}
      trailing={<IconButton icon="folder-open-outline" ink="blue" label={t('catalog.chooseFile')} onPress={pick.run} />}
    />
  );

  return (
    <Screen title={t('catalog.import')} scroll={!preview} footer={<Footer flow={flow} />}>
      {result ? (
        <RowErrors
          errors={result.errors}
          header={
            <>
              {file}
              <Notice
                tone="green"
                icon="checkmark-circle"
                text={t(result.errors.length ? 'catalog.importedPart' : 'catalog.imported')}
              />
              <ImportCounts result={result} />
            </>
          }
        />
      ) : draft && preview ? (
        <View pointerEvents={save.isBusy ? 'none' : 'auto'} className="flex-1">
          <ImportReview preview={preview} choices={draft} onChoose={flow.choose} file={file} />
        </View>
      ) : draft ? (
        <>
          {file}
          {reading.isPending && <Skeleton rows={4} />}
        </>
      ) : (
        <>
          <Blank icon="documents-outline" tone="blue" hint={t('catalog.importHint')} />
          <Notice text={t('catalog.importLimits')} />
        </>
      )}
    </Screen>
  );
}

export function ImportScreen() {
  return <WithBranch>{(branch) => <Import branch={branch} />}</WithBranch>;
}
