import { Books, type Surroundings } from './books';
import { Courier } from './courier';
import { deskOf } from './desk';
import { KINDS } from './item';
import { moneyActions } from './moneyActions';
import { repairsOf } from './repairs';
import { shiftActions } from './shiftActions';
import { viewOf } from './view';
import { voidAction } from './voiding';

/** One user's till. It imports nothing of React Native, so the simulation runs this very code. */
export function createEngine(world: Surroundings, onSaved: () => void = () => undefined) {
  const books = new Books(world);
  const view = viewOf(books);
  const desk = deskOf(books, view, onSaved);
  const courier = new Courier(books);

  const actions = {
    ...shiftActions(books, view, desk),
    ...moneyActions(books, view, desk),
    ...repairsOf(books, view, desk),
    voidRecord: voidAction(books, view, desk),

    /** Whether something with this id was saved, as when the app was killed between a sale and clearing its cart. */
    hasRecord: (id: string): Promise<boolean> =>
      books.inTurn(async () => {
        await books.loaded;
        return books.outbox.knows(id) || KINDS.some((kind) => view.find(kind, id));
      }),

    async refresh(): Promise<void> {
      await courier.sync({ withBranches: true });
    },
  };

  return { books, view, courier, actions };
}

export type Engine = ReturnType<typeof createEngine>;
