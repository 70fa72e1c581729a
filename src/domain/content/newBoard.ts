import { copyLayout } from '../board/addShapes';
import { addUnitFromTemplate } from '../board/addUnits';
import { createDocument, type BoardSettings } from '../board/boardEdits';
import type { Layout } from '../board/shapes';
import { SIDES, type BoardDocument, type EditContext, type UnitTemplate } from '../board/types';

/** Returns a board with a copy of `layout`, and one unit of each template in `squad` on both sides. */
export function createNewBoard(
  settings: BoardSettings,
  layout: Layout | null,
  squad: UnitTemplate[],
  context: EditContext,
): BoardDocument {
  let document = createDocument(settings, context);
  if (layout) document = copyLayout(document, layout, context);
  for (const side of SIDES) {
    for (const template of squad) document = addUnitFromTemplate(document, template, { side }, context);
  }
  return document;
}
