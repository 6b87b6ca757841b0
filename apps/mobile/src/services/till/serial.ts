/** Runs tasks one after another, so that each sees what the one before it saved. */
export function serial() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Lets the screen draw and take taps in the middle of long work. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve));
