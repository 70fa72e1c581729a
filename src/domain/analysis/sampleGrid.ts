import type { BoardSize } from '../board/types';
import type { Point } from '../geometry/point';

/** Every `PROBE_STRIDE`-th node of every `PROBE_STRIDE`-th row is a probe. Only probes are always evaluated. */
export const PROBE_STRIDE = 4;

/**
 * A lattice whose outermost rows and columns on the board lie on its edges. A margin of `PROBE_STRIDE` nodes
 * surrounds it, so that every contour closes. A node is its row-major index, margin included.
 */
export interface SampleGrid {
  board: BoardSize;
  cellSizeIn: number;
  cellColumnCount: number;
  cellRowCount: number;
  nodesPerRow: number;
  nodeCount: number;
}

/** Divides `board` into about `cellCount` nearly square cells. */
export function createSampleGrid(board: BoardSize, cellCount: number): SampleGrid {
  const cellSizeIn = Math.sqrt((board.widthIn * board.heightIn) / cellCount);
  const probeSpacingIn = PROBE_STRIDE * cellSizeIn;
  const cellColumnCount = PROBE_STRIDE * Math.round(board.widthIn / probeSpacingIn);
  const cellRowCount = PROBE_STRIDE * Math.round(board.heightIn / probeSpacingIn);
  const nodesPerRow = cellColumnCount + 1 + 2 * PROBE_STRIDE;
  const nodeCount = nodesPerRow * (cellRowCount + 1 + 2 * PROBE_STRIDE);
  return { board, cellSizeIn, cellColumnCount, cellRowCount, nodesPerRow, nodeCount };
}

/** Returns the position of `node`, which is off the board for a node in the margin. */
export function getNodePoint(grid: SampleGrid, node: number): Point {
  const column = (node % grid.nodesPerRow) - PROBE_STRIDE;
  const row = Math.floor(node / grid.nodesPerRow) - PROBE_STRIDE;
  return {
    x: grid.board.widthIn * (column / grid.cellColumnCount),
    y: grid.board.heightIn * (row / grid.cellRowCount),
  };
}

export function isOnBoard({ board }: SampleGrid, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x <= board.widthIn && y <= board.heightIn;
}

/** Returns the probe at or before `node` in its row, or null when that row has no probes. */
export function findPrecedingProbe(grid: SampleGrid, node: number): number | null {
  if (Math.floor(node / grid.nodesPerRow) % PROBE_STRIDE !== 0) return null;
  return node - ((node % grid.nodesPerRow) % PROBE_STRIDE);
}

/** Returns the probes on the board, and the one in the margin before each row of them. */
export function getProbeNodes(grid: SampleGrid): number[] {
  const nodes: number[] = [];
  for (let row = PROBE_STRIDE; row <= grid.cellRowCount + PROBE_STRIDE; row += PROBE_STRIDE) {
    for (let column = 0; column <= grid.cellColumnCount + PROBE_STRIDE; column += PROBE_STRIDE) {
      nodes.push(row * grid.nodesPerRow + column);
    }
  }
  return nodes;
}
