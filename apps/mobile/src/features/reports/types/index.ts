import type { Flag, PlacedShift, ShiftEvent, Topic, Totals } from '@crm/core/reports';

/** A report as the screens show it, whether the till worked it out or the server did. */
export interface ReportView {
  shift: PlacedShift;
  totals: Totals;
  flags: Flag[];
  revised: Totals | null;
  history: ShiftEvent[];
}

export interface ReportPartProps {
  view: ReportView;
  /** Opens the records behind a figure or flag. */
  onOpen: (topic: Topic) => void;
}
