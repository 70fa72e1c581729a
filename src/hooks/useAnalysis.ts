import { useEffect, useState } from 'react';

import type { AnalysisJob } from '@/domain/analysis/job';

import { useStableValue } from './useStableValue';

const SLICE_DURATION_MS = 8;
const PROGRESS_INTERVAL_MS = 200;

export interface Analysis<Result> {
  /** Null until the job for the current input has finished, so it is never stale. */
  result: Result | null;
  /** From 0 to 1 once the job has taken more than a moment, otherwise null. */
  progress: number | null;
}

const NOT_STARTED = { result: null, progress: null };

/** Runs `createJob(input)` in slices between frames. A change of `input` cancels the job, and null starts none. */
export function useAnalysis<Input, Result>(
  createJob: (input: Input) => AnalysisJob<Result>,
  input: Input | null,
): Analysis<Result> {
  const stableInput = useStableValue(input);
  const [state, setState] = useState<(Analysis<Result> & { input: Input }) | null>(null);

  useEffect(() => {
    if (stableInput === null) return undefined;
    const job = createJob(stableInput);
    let lastReportTime = performance.now();

    const runSlice = (): void => {
      const deadline = performance.now() + SLICE_DURATION_MS;
      let step = job.next();
      while (!step.done && performance.now() < deadline) step = job.next();
      if (step.done) {
        setState({ input: stableInput, result: step.value, progress: null });
        return;
      }
      if (deadline - lastReportTime >= PROGRESS_INTERVAL_MS) {
        lastReportTime = deadline;
        setState({ input: stableInput, result: null, progress: step.value });
      }
      timeout = setTimeout(runSlice);
    };

    let timeout = setTimeout(runSlice);
    return () => clearTimeout(timeout);
  }, [createJob, stableInput]);

  return state?.input === stableInput ? state : NOT_STARTED;
}
