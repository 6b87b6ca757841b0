import type { LabelProps } from './Labelled';

export interface MomentBoxProps extends LabelProps {
  /** A "date" is YYYY-MM-DD and a "time" is HH:mm. Neither has a zone. */
  mode?: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}
