import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { disk } from '@/services/disk';
import { useSession } from '@/services/session';
import { countQueuedByOthers } from '@/services/till';

/** Records whose author is signed out would otherwise wait unseen. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const accounts = useSession((session) => session.accounts);
  const [keys, setKeys] = useState<readonly string[]>([]);
  useEffect(() => void disk.keys().then(setKeys), []);
  const unsent = countQueuedByOthers(
    keys,
    accounts.map(({ user }) => user.id),
  );
  return unsent > 0 && <Notice icon="cloud-upload-outline" text={t('auth.unsentOnPhone', { unsent })} />;
}
