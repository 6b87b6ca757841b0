export { createParkClient, type ParkClient, type Span } from './client.ts';
export type { ParkCar, ParkDriver, ParkTransaction } from './replies.ts';
export { ParkError, type ParkAccess } from './transport.ts';
