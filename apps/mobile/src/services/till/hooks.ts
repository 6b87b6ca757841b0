import { Shelf } from '@crm/core/catalog';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { unsentIn } from './batch';
import type { Engine } from './engine';
import { atCounter, useCounter } from './running';
import { memo } from './view';

const useEngine = () => atCounter(useCounter((counter) => counter.engine));

function useTill<T>(select: (engine: Engine) => T): T {
  const engine = useEngine();
  return useSyncExternalStore(engine.books.subscribe, () => select(engine));
}

function pausable<T>(read: () => T): (isPaused: boolean) => T {
  let last: { value: T } | undefined;
  return (isPaused) => {
    if (!last || !isPaused) last = { value: read() };
    return last.value;
  };
}

/** For lists that take work to build: a tab that is out of sight then costs a sale nothing. */
function useWhileFocused<T>({ books }: Engine, read: () => T): T {
  const isFocused = useIsFocused();
  const readUnlessPaused = useMemo(() => pausable(read), [read]);
  return useSyncExternalStore(books.subscribe, () => readUnlessPaused(!isFocused));
}

/** False until the branches and the chosen one's set-up are known, from the phone or the server. */
export const useTillReady = () => useTill(({ view }) => view.isReady());
export const useBranch = () => useTill(({ view }) => view.branch());
export const useBranches = () => useTill(({ view }) => view.branches());
export const useTillSetup = () => useTill(({ view }) => view.setup());
/** The user's shifts that are not approved yet, newest first. */
export const useShifts = () => useTill(({ view }) => view.shifts());
export const useWorkingShift = () => useTill(({ view }) => view.workingShift());
/** Every sync makes a new shift object. This changes only with the shift itself. */
export const useWorkingShiftId = () => useTill(({ view }) => view.workingShift()?.id);
export const useDebtorBalances = () => useTill(({ view }) => view.debtors());
export const usePending = (id: string) => useTill(({ books }) => books.outbox.overlay.pending.get(id));

/** Each list is oldest first. */
export function useShiftRecords(shiftId: string | undefined) {
  const engine = useEngine();
  const { view } = engine;
  const read = useMemo(() => memo(view.recordInputs, () => view.recordsIn(shiftId ?? '')), [view, shiftId]);
  return useWhileFocused(engine, read);
}

export function useDebts() {
  const engine = useEngine();
  return useWhileFocused(engine, engine.view.debts);
}

export function useDebt(debtId: string) {
  const { view } = useEngine();
  const debts = useDebts();
  return useMemo(() => {
    const debt = debts.find(({ id }) => id === debtId);
    return debt && { ...debt, payments: view.paymentsOf(debtId) };
  }, [view, debts, debtId]);
}

/** A sale if the till holds it, and the returns of it that the till holds. */
export function useSale(id: string) {
  const engine = useEngine();
  const { view } = engine;
  const read = useMemo(
    () =>
      memo(view.recordInputs, () => ({
        sale: view.find('sales', id),
        returns: view.where('returns', ({ saleId }) => saleId === id),
      })),
    [view, id],
  );
  return useWhileFocused(engine, read);
}

const NO_SHELF = new Shelf();

/** The shelf changes in place; `revision` rises when it or its stock does. */
export const useShelf = () =>
  useTill(
    useShallow(({ books: { catalog, outbox } }: Engine) => ({
      shelf: catalog?.shelf ?? NO_SHELF,
      revision: (catalog?.revision ?? 0) + outbox.revision,
      isLoading: catalog?.isLoading ?? true,
    })),
  );

/** As `useShelf`, but deaf to stock, which changes with every sale. */
export const useShelfEdition = () =>
  useTill(
    useShallow(({ books: { catalog } }: Engine) => {
      const shelf = catalog?.shelf ?? NO_SHELF;
      return { shelf, edition: shelf.edition, isLoading: catalog?.isLoading ?? true };
    }),
  );

/** The stock as it will be once the queue is sent. */
export const useStock = (id: string) =>
  useTill(({ books, view }) => view.stockOf({ id, stock: books.catalog?.shelf.get(id)?.stock ?? 0 }));

export const useSyncStatus = () =>
  useTill(
    useShallow(({ books: { outbox, place }, courier }: Engine) => ({
      waiting: outbox.overlay.waiting,
      failed: outbox.overlay.failed.length,
      unreadable: outbox.unreadable,
      sent: courier.sent,
      isSyncing: courier.isBusy,
      problem: courier.problem,
      syncedAt: place.syncedAt,
    })),
  );

/** What the server has not taken yet, in the order it will go. */
export function useUnsent() {
  const engine = useEngine();
  const { books, view } = engine;
  const read = useMemo(() => memo(view.recordInputs, () => [...unsentIn(books.outbox)]), [books, view]);
  return useWhileFocused(engine, read);
}
