import { completeJob } from '@/domain/analysis/job';
import { buildSightSource, isInRange } from '@/domain/analysis/sightSource';
import { clusterSources } from '@/domain/analysis/sourceClusters';

import { generateTargets } from './reference';

const NARROW_RANGES = [{ label: '', minIn: 11, maxIn: 12 }];
const SOURCES = generateTargets(200, 1).map((base) =>
  completeJob(buildSightSource(base, [], 2, NARROW_RANGES)),
);

describe('clusterSources', () => {
  it('puts every source in exactly one cluster', () => {
    const clusters = completeJob(clusterSources(SOURCES));

    const indices = clusters.flatMap(({ sources }) => sources.map((source) => SOURCES.indexOf(source)));
    expect(indices.sort((first, second) => first - second)).toEqual([...SOURCES.keys()]);
  });

  it('gives a cluster bands that contain every target in range of one of its sources', () => {
    const clusters = completeJob(clusterSources(SOURCES));

    const missedTargets = generateTargets(500, 2).filter((target) =>
      clusters.some(
        (cluster) =>
          !isInRange(cluster, target) && cluster.sources.some((source) => isInRange(source, target)),
      ),
    );
    expect(missedTargets).toEqual([]);
  });

  it('returns no cluster for no sources', () => {
    expect(completeJob(clusterSources([]))).toEqual([]);
  });
});
