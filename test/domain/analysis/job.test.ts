import { completeJob, mapJobs, scaleProgress, type AnalysisJob } from '@/domain/analysis/job';

function* createJob(result: string, progressValues = [0.5]): AnalysisJob<string> {
  yield* progressValues;
  return result;
}

describe('scaleProgress', () => {
  it('maps progress to the interval', () => {
    expect([...scaleProgress(createJob('result', [0, 0.5, 1]), 0.5, 1)]).toEqual([0.5, 0.75, 1]);
  });

  it('keeps the highest progress so far', () => {
    expect([...scaleProgress(createJob('result', [0.5, 0]), 0, 1)]).toEqual([0.5, 0.5]);
  });
});

describe('mapJobs', () => {
  it('returns the results in item order', () => {
    expect(completeJob(mapJobs(['first', 'second'], createJob))).toEqual(['first', 'second']);
  });

  it('gives each job an equal share of the progress', () => {
    expect([...mapJobs(['first', 'second'], createJob)]).toEqual([0.25, 0.5, 0.75, 1]);
  });
});
