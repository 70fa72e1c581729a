import type { Attacker } from './attacker';
import { scaleProgress, type AnalysisJob } from './job';
import { createSampleGrid, getProbeNodes, PROBE_STRIDE } from './sampleGrid';
import { createThreatField, evaluateNode, type ThreatField } from './threatField';
import type { BoardSize } from '../board/types';

/** The map does not tell higher counts apart. */
export const MAX_THREAT_COUNT = 3;

/** The cell size follows the board's area, so every board has the same detail on a screen that it fills. */
const STANDARD_CELL_COUNT = 12_000;
/** Many boundary spans on the standard grid mean narrow features, which need narrower cells. */
const FINER_GRIDS = [
  { minSpanCount: 240, cellCount: 9 * STANDARD_CELL_COUNT },
  { minSpanCount: 150, cellCount: 4 * STANDARD_CELL_COUNT },
];

const PROGRESS_AFTER_GRID_CHOICE = 0.2;

/** The nodes from the probe `startNode` to the next probe in its row, with the threat counts at its ends. */
interface Span {
  startNode: number;
  startCount: number;
  endCount: number;
}

/** A field whose probes are all evaluated, with the spans whose ends have different threat counts. */
export interface ProbedField {
  field: ThreatField;
  spans: Span[];
}

function* probeField(field: ThreatField): AnalysisJob<ProbedField> {
  const probeNodes = getProbeNodes(field.grid);
  const spans: Span[] = [];
  // Each row starts and ends in the margin, where the count is 0.
  let startCount = 0;
  for (let index = 0; index < probeNodes.length; index += 1) {
    const startNode = probeNodes[index];
    const threats = yield* evaluateNode(field, startNode + PROBE_STRIDE, MAX_THREAT_COUNT);
    const endCount = Math.min(threats.length, MAX_THREAT_COUNT);
    if (startCount !== endCount) spans.push({ startNode, startCount, endCount });
    startCount = endCount;
    yield index / probeNodes.length;
  }
  return { field, spans };
}

/** Chooses a grid and probes it. The choice ignores movement, so that the contours of both modes nest. */
export function* probeBoard(
  board: BoardSize,
  attackers: Attacker[],
  baseRadiusIn: number,
): AnalysisJob<ProbedField> {
  const standardGrid = createSampleGrid(board, STANDARD_CELL_COUNT);
  const stationaryAttackers = attackers.map((attacker) => ({ ...attacker, movement: null }));
  const stationaryField = createThreatField(standardGrid, stationaryAttackers, baseRadiusIn);
  const stationary = yield* scaleProgress(probeField(stationaryField), 0, PROGRESS_AFTER_GRID_CHOICE);

  const finerGrid = FINER_GRIDS.find(({ minSpanCount }) => stationary.spans.length >= minSpanCount);
  if (!finerGrid && attackers.every((attacker) => !attacker.movement)) return stationary;

  const grid = finerGrid ? createSampleGrid(board, finerGrid.cellCount) : standardGrid;
  const field = createThreatField(grid, attackers, baseRadiusIn);
  return yield* scaleProgress(probeField(field), PROGRESS_AFTER_GRID_CHOICE, 1);
}
