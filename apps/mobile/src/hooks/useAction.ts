import { useRef, useState } from 'react';
import { refreshQueries } from '@/services/queries';

/**
 * Something the user asks for. A second tap while it runs is ignored, its error is kept for showing,
 * and server reads on screen are refreshed when it ends, since a refusal often means they were stale.
 */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown, { refresh = true } = {}) {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });

  async function attempt(args: Args) {
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await action(...args);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error });
    }
    isRunning.current = false;
    if (refresh) void refreshQueries();
  }

  return { ...state, run: (...args: Args) => void (isRunning.current || attempt(args)) };
}
