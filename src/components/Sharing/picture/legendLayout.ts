import { estimateTextWidth } from '@/components/Board/labels/textMetrics';
import { getSideUnits } from '@/domain/board/addUnits';
import { SIDES, type BoardPosition, type Unit } from '@/domain/board/types';
import type { ScreenPoint } from '@/domain/view/camera';

export const LEGEND_MARGIN_PT = 24;

const UNIT_LIST_TOP_PT = 116;
const UNIT_ROW_HEIGHT_PT = 26;
/** Room for the token and badge before a unit's name. */
export const UNIT_NAME_INDENT_PT = 54;
const COLUMN_COUNTS = [4, 3];
const MIN_COLUMN_COUNT = 2;

interface LegendLayout {
  height: number;
  columnWidth: number;
  /** `start` is the left end of the entry's centre line. */
  entries: { unit: Unit; start: ScreenPoint }[];
}

/** Lists each side's units in as many columns as their names allow. Each side starts a new row. */
export function layOutLegend(position: BoardPosition, width: number): LegendLayout {
  const listWidth = width - 2 * LEGEND_MARGIN_PT;
  const entryWidth =
    UNIT_NAME_INDENT_PT + Math.max(0, ...position.units.map((unit) => estimateTextWidth(unit.name)));
  const columnCount = COLUMN_COUNTS.find((count) => count * entryWidth <= listWidth) ?? MIN_COLUMN_COUNT;
  const columnWidth = listWidth / columnCount;

  const entries: LegendLayout['entries'] = [];
  let top = UNIT_LIST_TOP_PT;
  for (const side of SIDES) {
    const units = getSideUnits(position, side);
    for (const [index, unit] of units.entries()) {
      const x = LEGEND_MARGIN_PT + (index % columnCount) * columnWidth;
      entries.push({
        unit,
        start: { x, y: top + (Math.floor(index / columnCount) + 0.5) * UNIT_ROW_HEIGHT_PT },
      });
    }
    top += Math.ceil(units.length / columnCount) * UNIT_ROW_HEIGHT_PT;
  }
  return { height: top + (entries.length > 0 ? LEGEND_MARGIN_PT / 2 : 0), columnWidth, entries };
}
