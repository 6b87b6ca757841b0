import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const happens = (event: Promise<unknown>) => event.then(() => true).catch(() => false);

async function isFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  return (await happens(once(server, 'listening'))) && happens(once(server.close(), 'close'));
}

/** The first of several free ports in a row, below the range from which the system hands out its own. */
export async function freePorts(count: number): Promise<number> {
  const first = randomInt(20_000, 32_000);
  const free = await Promise.all(Array.from({ length: count }, (_, step) => isFree(first + step)));
  return free.every(Boolean) ? first : freePorts(count);
}

export async function untilListening(port: number): Promise<void> {
  for (let tries = 0; tries < 400; tries++) {
    const socket = connect(port, '127.0.0.1');
    if (await happens(once(socket, 'connect'))) return void socket.destroy();
    await sleep(50);
  }
  throw new Error(`Nothing listens on port ${port}.`);
}
