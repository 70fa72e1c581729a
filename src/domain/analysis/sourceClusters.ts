import { mapJobs, type AnalysisJob } from './job';
import type { SightSource } from './sightSource';
import type { Base, RangeBand } from '../board/types';
import { getBoundsCenter, getBoundsSize, getPointBounds } from '../geometry/bounds';
import { measureDistance } from '../geometry/point';

const MAX_CLUSTER_SIZE = 16;

/** Nearby sources with the same bands. A target outside `ranges` of `base` is out of range of all of them. */
export interface SourceCluster {
  sources: SightSource[];
  /** The unit's base at the centre of the sources. */
  base: Base;
  /** Their bands, widened by the distance from `base` to the farthest source. */
  ranges: RangeBand[];
}

function createCluster(sources: SightSource[]): SourceCluster {
  const [{ base, ranges }] = sources;
  const { x, y } = getBoundsCenter(getPointBounds(sources.map((source) => source.base)));
  const radiusIn = Math.max(...sources.map((source) => measureDistance(source.base, { x, y })));
  return {
    sources,
    base: { x, y, baseRadiusIn: base.baseRadiusIn },
    ranges: ranges.map((band) => ({ ...band, minIn: band.minIn - radiusIn, maxIn: band.maxIn + radiusIn })),
  };
}

/** Halves `sources` across the longer side of their bounds until each part is small enough. */
export function* clusterSources(sources: SightSource[]): AnalysisJob<SourceCluster[]> {
  if (sources.length === 0) return [];
  if (sources.length <= MAX_CLUSTER_SIZE) return [createCluster(sources)];

  const { width, height } = getBoundsSize(getPointBounds(sources.map((source) => source.base)));
  const axis = width > height ? 'x' : 'y';
  const sortedSources = [...sources].sort((first, second) => first.base[axis] - second.base[axis]);
  const middleIndex = Math.floor(sources.length / 2);
  const halves = [sortedSources.slice(0, middleIndex), sortedSources.slice(middleIndex)];
  yield 0;
  return (yield* mapJobs(halves, clusterSources)).flat();
}
