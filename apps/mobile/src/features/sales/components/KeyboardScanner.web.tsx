import { readScan, type Scan } from '@crm/core/barcode';
import { useEffect, useEffectEvent } from 'react';
import { useIsCovered } from '@/components/ui';

/** A scanner's keys come faster than this. A longer pause starts a new code. */
const PAUSE_MS = 300;
const SHORTEST_CODE = 3;

/** By the key's position, because under a Russian layout a scanner's letters would arrive as Cyrillic. */
function characterOf({ code, key, shiftKey, ctrlKey }: KeyboardEvent): string {
  if (ctrlKey) return code === 'BracketRight' ? '\u001d' : '';
  if (/^Key[A-Z]$/.test(code)) return shiftKey ? code.slice(3) : code.slice(3).toLowerCase();
  return key.length === 1 ? key : '';
}

/** Hears a Bluetooth or USB scanner wherever the focus is, unless it is in a text field. */
export function KeyboardScanner({ onScan }: { onScan: (scan: Scan) => void }) {
  const isCovered = useIsCovered();
  const report = useEffectEvent(onScan);

  useEffect(() => {
    if (isCovered) return;
    let typed = '';
    let lastAt = 0;
    function listen(event: KeyboardEvent) {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - lastAt > PAUSE_MS) typed = '';
      lastAt = event.timeStamp;
      const isEnd = event.key === 'Enter' || event.key === 'Tab';
      const scan = isEnd && typed.length >= SHORTEST_CODE && readScan(typed);
      typed = isEnd ? '' : typed + characterOf(event);
      if (!scan) return;
      // The closing Enter would also press whichever button was tapped last.
      event.preventDefault();
      event.stopPropagation();
      report(scan);
    }
    addEventListener('keydown', listen, true);
    return () => removeEventListener('keydown', listen, true);
  }, [isCovered]);

  return null;
}
