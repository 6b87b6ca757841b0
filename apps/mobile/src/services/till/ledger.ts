import { syncApi, type TillSetup } from '@crm/core/sync';
import type { Api } from '../http';
import { cachePrefixOf, type Storage } from '../storage';
import { emptyMaps, KINDS, putRecord, recordsOf, type Kind, type RecordOf } from './item';
import { PageLog } from './pageLog';

type Entry = ['setup', TillSetup] | [Kind, RecordOf<Kind>];

const isDebtKind = (kind: string) => kind === 'debts' || kind === 'debtPayments';

/** The server's copy of one user's unapproved shifts in one branch, and of that branch's debts. */
export class Ledger {
  readonly loaded: Promise<void>;
  setup?: TillSetup;
  records = emptyMaps();
  revision = 0;
  debtChanges = 0;

  private readonly log: PageLog<Entry>;
  private cursor?: string;

  constructor(
    cache: Storage,
    userId: string,
    readonly branchId: string,
  ) {
    this.log = new PageLog(cache, `${cachePrefixOf(userId)}ledger:${branchId}:`);
    this.loaded = this.log
      .load((entries) => this.take(entries))
      .then((cursor) => {
        this.cursor = cursor;
        this.forgetApproved();
      });
  }

  async pull(api: Api, onServerTime: (time: string) => void): Promise<void> {
    await this.loaded;
    for (let more = true; more;) {
      const page = await api(syncApi.pull, { query: { branchId: this.branchId, cursor: this.cursor } });
      onServerTime(page.serverTime);
      const entries: Entry[] = recordsOf(page.records);
      const hasNewSetup = page.restart || JSON.stringify(page.setup) !== JSON.stringify(this.setup);
      if (hasNewSetup) entries.push(['setup', page.setup]);
      if (page.restart) {
        this.records = emptyMaps();
        this.debtChanges += 1;
      }
      this.cursor = page.cursor;
      more = page.more;
      if (entries.length === 0) continue;

      this.take(entries);
      if (hasNewSetup) this.forgetApproved();
      await this.log.append(entries, page.cursor, page.restart, () => this.everything());
    }
  }

  private take(entries: Entry[]): void {
    for (const [kind, value] of entries) {
      if (kind === 'setup') this.setup = value;
      else putRecord(this.records, kind, value);
      if (isDebtKind(kind)) this.debtChanges += 1;
    }
    this.revision += 1;
  }

  private forgetApproved(): void {
    const kept = new Set(this.setup?.shifts.map((shift) => shift.id));
    for (const kind of KINDS.filter((one) => !isDebtKind(one))) {
      for (const { id, shiftId } of this.records[kind].values()) if (!kept.has(shiftId)) this.records[kind].delete(id);
    }
  }

  private *everything(): Generator<Entry> {
    for (const kind of KINDS) for (const record of this.records[kind].values()) yield [kind, record];
    if (this.setup) yield ['setup', this.setup];
  }
}
