import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text, toast } from '@/components/ui';
import { accountOf } from '@/services/session';
import { PinCheck } from './PinCheck';
import { PinChoice } from './PinChoice';

export function ChangePinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [isOwner, setIsOwner] = useState(false);
  const account = accountOf();

  function finish() {
    toast(t('auth.pinChanged'));
    onClose();
  }

  return (
    <Sheet title={t('auth.changePin')} onClose={onClose}>
      <Text ink="grey" className="text-center">
        {t(isOwner ? 'auth.newPin' : 'auth.currentPin')}
      </Text>
      {isOwner ? (
        <PinChoice onSet={finish} />
      ) : (
        account && <PinCheck account={account} onRight={() => setIsOwner(true)} />
      )}
    </Sheet>
  );
}
