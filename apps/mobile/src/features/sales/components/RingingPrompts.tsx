import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconTile, Notice, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useShelfEdition } from '@/services/till';
import type { Ringing } from '../hooks/useRinging';
import { QuantitySheet } from './QuantitySheet';
import { QuickAddSheet, useMayAddProducts } from './QuickAddSheet';

function UnknownCode({ code, ringing }: { code: string; ringing: Ringing }) {
  const { t } = useTranslation();
  const { isLoading } = useShelfEdition();
  // Until the catalog has arrived, the code may well be in it.
  const mayAdd = useMayAddProducts() && !isLoading;
  return (
    <View className="p-2">
      <Notice
        tone="orange"
        title={t(isLoading ? 'sales.catalogLoading' : 'sales.notInCatalog')}
        text={code}
        trailing={
          <>
            {mayAdd && (
              <Button label={t('common.add')} onPress={() => ringing.setPrompt({ kind: 'create', barcode: code })} />
            )}
            <IconButton icon="close" ink="orange" label={t('common.close')} onPress={ringing.forgetUnknown} />
          </>
        }
      />
    </View>
  );
}

function PromptSheet({ ringing: { prompt, ring, setPrompt } }: { ringing: Ringing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const close = () => setPrompt(undefined);

  switch (prompt?.kind) {
    case 'create':
      return <QuickAddSheet barcode={prompt.barcode} name={prompt.name} onAdded={ring} onClose={close} />;
    case 'weigh': {
      const { product } = prompt;
      return (
        <QuantitySheet
          title={product.name}
          unit="kg"
          price={product.price}
          confirmLabel={t('sales.addToCart')}
          onConfirm={(grams) => ring(product, grams)}
          onClose={close}
        />
      );
    }
    case 'choose':
      return (
        <Sheet title={t('sales.whichProduct')} onClose={close}>
          {prompt.products.map((product) => (
            <Row
              key={product.id}
              leading={<IconTile name="cube-outline" />}
              title={product.name}
              caption={product.article}
              value={format.money(product.price)}
              onPress={() => ring(product, prompt.grams, prompt.serial)}
            />
          ))}
        </Sheet>
      );
    default:
      return null;
  }
}

export function RingingPrompts({ ringing }: { ringing: Ringing }) {
  return (
    <>
      {ringing.unknownCode !== undefined && <UnknownCode code={ringing.unknownCode} ringing={ringing} />}
      {ringing.prompt && <PromptSheet ringing={ringing} />}
    </>
  );
}
