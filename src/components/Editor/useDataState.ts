import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { findById } from '@/domain/board/lookup';
import { getShapes, type BoardShape, type ShapeRole } from '@/domain/board/shapes';
import type { BoardDocument, Unit } from '@/domain/board/types';
import type { Point } from '@/domain/geometry/point';
import { toDataModeEdit } from '@/domain/timeline/editModes';
import { useBackButton } from '@/hooks/useBackButton';
import type { ApplyEdit, DocumentEditor } from '@/hooks/useDocumentEditor';

type DataSheetName =
  'addUnit' | 'copySide' | 'zone' | 'unit' | 'label' | 'shapeSymmetry' | 'boardSymmetry' | 'shapeList';

export interface PolygonDraft {
  role: ShapeRole;
  points: Point[];
}

interface Selection {
  /** The id of a unit, a terrain piece or a marker. */
  id: string;
  vertexIndex?: number;
}

export interface DataState {
  document: BoardDocument;
  selectedUnit: Unit | undefined;
  selectedShape: BoardShape | undefined;
  selectedVertexIndex: number | undefined;
  /** The polygon whose vertices are being tapped out. */
  polygonDraft: PolygonDraft | null;
  sheet: DataSheetName | null;
  /** Separate from `sheet`, so that the question opens above the unit's panel and keeps what was typed there. */
  isConfirmingDeletion: boolean;
  setIsConfirmingDeletion: (isConfirming: boolean) => void;
  setSelection: (selection: Selection | null) => void;
  setPolygonDraft: (draft: PolygonDraft | null) => void;
  setSheet: (sheet: DataSheetName | null) => void;
  openUnitSheet: (unit: Unit) => void;
  applyEdit: ApplyEdit;
}

export function useDataState(editor: DocumentEditor): DataState {
  const { document } = editor;
  const [selection, setSelection] = useState<Selection | null>(null);
  const [polygonDraft, setPolygonDraft] = useState<PolygonDraft | null>(null);
  const [sheet, setSheet] = useState<DataSheetName | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const selectedId = selection?.id ?? null;
  const selectedShape = findById(getShapes(document), selectedId);
  const vertexIndex = selection?.vertexIndex;

  useBackButton(useIsFocused() && polygonDraft !== null, () => setPolygonDraft(null));

  return {
    document,
    selectedUnit: findById(document.units, selectedId),
    selectedShape,
    // Undo can remove the selected vertex.
    selectedVertexIndex:
      vertexIndex !== undefined && selectedShape?.geometry.points[vertexIndex] ? vertexIndex : undefined,
    polygonDraft,
    sheet,
    isConfirmingDeletion,
    setIsConfirmingDeletion,
    setSelection,
    setPolygonDraft,
    setSheet,
    openUnitSheet: (unit) => {
      setSelection({ id: unit.id });
      setSheet('unit');
    },
    applyEdit: (edit, mergeKey) => editor.applyEdit(toDataModeEdit(edit), mergeKey),
  };
}
