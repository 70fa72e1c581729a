export const AUTOSAVE_DELAY_MS = 500;
export const RETRY_DELAY_MS = 5000;

export interface WriteQueue {
  /** Schedules `write`, replacing a queued write of the same `key`. It is retried until it resolves. */
  enqueueWrite: (key: string, write: () => Promise<void>) => void;
  /** Returns whether a write of `key` is waiting, running or due for a retry. */
  hasWrite: (key: string) => boolean;
  /** Attempts every queued write now. Never rejects. */
  flushWrites: () => Promise<void>;
  /** Runs `task` while no write and no other task is running. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

interface QueueEntry {
  write: () => Promise<void>;
  hasFailed: boolean;
}

/** `onWriteError` is called when a write first fails, and not for its retries. */
export function createWriteQueue(onWriteError: () => void): WriteQueue {
  const entries = new Map<string, QueueEntry>();
  let lastTask: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleFlush(delayMs: number): void {
    cancelTimer();
    timer = setTimeout(() => void flushWrites(), delayMs);
  }

  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function attemptWrites(): Promise<void> {
    let hasNewFailure = false;
    // The iterator also visits keys added meanwhile, such as the index write that follows a document.
    for (const [key, entry] of entries) {
      try {
        await entry.write();
        if (entries.get(key) === entry) entries.delete(key);
      } catch {
        hasNewFailure ||= !entry.hasFailed;
        entry.hasFailed = true;
      }
    }
    if (entries.size === 0) cancelTimer();
    else if (timer === undefined) scheduleFlush(RETRY_DELAY_MS);
    if (hasNewFailure) onWriteError();
  }

  function flushWrites(): Promise<void> {
    cancelTimer();
    return runExclusive(attemptWrites);
  }

  function enqueueWrite(key: string, write: () => Promise<void>): void {
    entries.set(key, { write, hasFailed: false });
    scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  return { enqueueWrite, hasWrite: (key) => entries.has(key), flushWrites, runExclusive };
}
