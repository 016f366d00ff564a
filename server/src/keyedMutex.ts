/** Runs asynchronous functions one at a time for each key, in call order. */
export class KeyedMutex {
  private readonly lastRuns = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const run = this.lastRuns.get(key)?.then(work, work) ?? work();
    this.lastRuns.set(key, run);
    try {
      return await run;
    } finally {
      if (this.lastRuns.get(key) === run) this.lastRuns.delete(key);
    }
  }
}
