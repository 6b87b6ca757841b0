import {
  IMPORT_LIMITS,
  transferApi,
  type ImportMapping,
  type ImportPreview,
  type ImportResult,
} from '@crm/core/catalog';
import { commonErrors } from '@crm/core/contract';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { useApi } from '@/services/queries';
import { till } from '@/services/till';

export interface ImportChoices {
  mapping: ImportMapping;
  setStock: boolean;
}

interface Draft extends ImportChoices {
  fileName: string;
  content: Blob;
}

const PROGRESS_POLL_MS = 400;

/** Any file may be picked, because phones give CSV files half a dozen different types. */
async function pickFile(): Promise<Draft | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  const { uri, file, size = 0 } = asset;
  if (size > IMPORT_LIMITS.bytes) throw commonErrors.too_large({ limit: `${IMPORT_LIMITS.bytes / 2 ** 20} MB` });
  // A copy, so that what is imported is what was previewed. React Native uploads its own copy from the address.
  const content = file
    ? new Blob([await file.arrayBuffer()])
    : ({ uri, name: 'catalog', type: 'application/octet-stream' } as unknown as Blob);
  return { fileName: asset.name, content, mapping: {}, setStock: false };
}

function formOf({ content, mapping }: Draft): FormData {
  const form = new FormData();
  form.append('mapping', JSON.stringify(mapping));
  form.append('file', content);
  return form;
}

/** An import from picking the file, through its previews, to the result. */
export function useImport(branchId: string) {
  const [draft, setDraft] = useState<Draft>();
  const [preview, setPreview] = useState<ImportPreview>();
  const [result, setResult] = useState<ImportResult>();
  const [importId] = useState(newId);
  const [uploaded, setUploaded] = useState(0);

  const reading = useMutation({
    networkMode: 'always',
    mutationFn: (next: Draft) =>
      api(transferApi.preview, { query: { branchId, setStock: next.setStock } }, { form: formOf(next) }),
  });
  function show(next: Draft) {
    setDraft(next);
    // Only the last call's callback runs, so a slow answer cannot replace a newer one.
    reading.mutate(next, { onSuccess: setPreview });
  }

  const pick = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    setPreview(undefined);
    setResult(undefined);
    show(picked);
  });

  const save = useAction(async () => {
    if (!draft) return;
    setUploaded(0);
    const query = { branchId, importId, setStock: draft.setStock };
    setResult(await api(transferApi.import, { query }, { form: formOf(draft), onProgress: setUploaded }));
    void till.refresh();
  });
  const progress = useApi(
    transferApi.progress,
    { params: { id: importId } },
    { enabled: save.isBusy, pollMs: PROGRESS_POLL_MS },
  );

  return {
    draft,
    preview,
    result,
    reading,
    pick,
    save,
    progress: { uploaded, done: progress.data?.done ?? 0, total: progress.data?.total ?? 0 },
    choose: (choices: Partial<ImportChoices>) => draft && show({ ...draft, ...choices }),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
