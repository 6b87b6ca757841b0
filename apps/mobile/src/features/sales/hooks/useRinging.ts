import { barcodeToStore, type Scan } from '@crm/core/barcode';
import type { ShelfProduct } from '@crm/core/catalog';
import { useCallback, useMemo, useState } from 'react';
import { useBranch, useShelfEdition } from '@/services/till';
import { signal } from '../feedback';
import { useRegister } from './useRegister';

/** What the till must ask before an item can go in the cart. */
export type Prompt =
  | { kind: 'weigh'; product: ShelfProduct }
  | { kind: 'choose'; products: ShelfProduct[]; grams?: number; serial?: string }
  | { kind: 'create'; barcode?: string; name?: string };

/** Takes a tapped or scanned item to the cart, for the Sales screen and the scanner alike. */
export function useRinging() {
  const register = useRegister();
  const { shelf } = useShelfEdition();
  const scalePrefix = useBranch()?.scalePrefix ?? null;
  const [prompt, setPrompt] = useState<Prompt>();
  const [unknownCode, setUnknownCode] = useState<string>();

  const ring = useCallback(
    (product: ShelfProduct, grams?: number, serial?: string) => {
      const needsWeight = product.unit === 'kg' && !grams;
      setUnknownCode(undefined);
      setPrompt(needsWeight ? { kind: 'weigh', product } : undefined);
      if (!needsWeight) register.add(product, grams ?? 1, serial);
    },
    [register],
  );

  const ringScan = useCallback(
    (scan: Scan) => {
      const { products, grams } = shelf.lookUp(scan, scalePrefix);
      const [product, other] = products;
      if (other) setPrompt({ kind: 'choose', products, grams, serial: scan.serial });
      else if (product) ring(product, grams, scan.serial);
      else setUnknownCode(barcodeToStore(scan));
      signal(product ? 'found' : 'unknown');
    },
    [shelf, scalePrefix, ring],
  );

  return useMemo(
    () => ({
      ring,
      ringScan,
      isKnown: (scan: Scan) => shelf.lookUp(scan, scalePrefix).products.length > 0,
      prompt,
      setPrompt,
      unknownCode,
      forgetUnknown: () => setUnknownCode(undefined),
    }),
    [ring, ringScan, shelf, scalePrefix, prompt, unknownCode],
  );
}

export type Ringing = ReturnType<typeof useRinging>;
