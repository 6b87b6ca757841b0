import { instant } from '@crm/core/contract';
import { textOf } from './xml.ts';

export const isAlert = (xml: string): boolean => xml.includes('<EventNotificationAlert');

/** Cameras send these to show that they are alive. */
const HEARTBEATS = new Set(['heartbeat', 'videoloss']);

/** What an `EventNotificationAlert` saw, or undefined for a heartbeat or an event's end. */
export function readAlert(xml: string): { label: string; time: string | undefined } | undefined {
  const type = textOf(xml, 'eventType');
  if (!type || HEARTBEATS.has(type.toLowerCase()) || textOf(xml, 'eventState') === 'inactive') return undefined;
  const plate = textOf(xml, 'licensePlate');
  return {
    label: plate === 'unknown' ? 'vehicle' : (plate ?? textOf(xml, 'detectionTarget') ?? type),
    time: instant.safeParse(textOf(xml, 'dateTime')).data,
  };
}
