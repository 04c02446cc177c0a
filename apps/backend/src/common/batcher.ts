import { unavailable } from '@loyalty/shared/contracts/refusal';
import { Refused } from './refused';

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 100;
const MAX_WAITING = 5000;

/**
 * Lets concurrent requests share one trip to the database. Nothing waits for company: a lone item leaves
 * at once, and items pile up only while earlier batches are still under way.
 */
export class Batcher<Item, Result> {
  private readonly waiting: Waiting<Item, Result>[] = [];
  private running = 0;
  private scheduled = false;

  /** `run` answers in the order of its items, with a `Refused` for each one that it turns down. */
  constructor(
    private readonly run: (items: Item[]) => Promise<(Result | Refused)[]>,
    private readonly concurrency = 2,
  ) {}

  add(item: Item): Promise<Result> {
    if (this.waiting.length >= MAX_WAITING) return Promise.reject(new Refused(unavailable));
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      this.schedule();
    });
  }

  private schedule(): void {
    if (this.scheduled || this.running >= this.concurrency || this.waiting.length === 0) return;
    this.scheduled = true;
    // Runs after every request that arrived in this turn of the event loop has been read.
    setImmediate(() => void this.flush());
  }

  private async flush(): Promise<void> {
    const batch = this.waiting.splice(0, MAX_BATCH);
    this.scheduled = false;
    this.running += 1;
    this.schedule();
    try {
      const results = await this.run(batch.map(({ item }) => item));
      batch.forEach(({ resolve, reject }, index) => {
        const result = results[index] as Result | Refused;
        if (result instanceof Refused) reject(result);
        else resolve(result);
      });
    } catch (error) {
      for (const { reject } of batch) reject(error);
    } finally {
      this.running -= 1;
      this.schedule();
    }
  }
}
