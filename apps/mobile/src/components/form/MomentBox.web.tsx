import { useScheme } from '@/theme';
import { boxClass, Labelled } from './Labelled';
import type { MomentBoxProps } from './moments';

/** The phones' picker draws nothing in a browser, which has one of its own. */
export function MomentBox({ mode = 'date', value, onChange, ...labels }: MomentBoxProps) {
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 font-regular text-[16px] text-ink ${boxClass(labels.error)}`}
        style={{ colorScheme: useScheme() }}
      />
    </Labelled>
  );
}
