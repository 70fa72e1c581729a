/**
 * A computation that pauses after every short step and yields its progress from 0 to 1. The caller runs it
 * in time slices and cancels it by dropping it. An internal step that cannot estimate its progress yields 0.
 */
export type AnalysisJob<Result> = Generator<number, Result, void>;

/** Runs `job` without pausing. */
export function completeJob<Result>(job: AnalysisJob<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs `job` with its progress mapped to the interval from `start` to `end`, and never decreasing. */
export function* scaleProgress<Result>(
  job: AnalysisJob<Result>,
  start: number,
  end: number,
): AnalysisJob<Result> {
  let progress = 0;
  let step = job.next();
  while (!step.done) {
    if (step.value > progress) progress = step.value;
    yield progress < 1 ? start + (end - start) * progress : end;
    step = job.next();
  }
  return step.value;
}

/** Runs one job for each of `items`, each with an equal share of the progress, and returns their results. */
export function* mapJobs<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item) => AnalysisJob<Result>,
): AnalysisJob<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const end = (index + 1) / items.length;
    results.push(yield* scaleProgress(createJob(item), index / items.length, end));
    yield end;
  }
  return results;
}
