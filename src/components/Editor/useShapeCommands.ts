import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/components/Board/useBoardView';
import { addShape, addShapes, duplicateShape } from '@/domain/board/addShapes';
import { createDefaultGeometry } from '@/domain/board/defaultShapes';
import { LIMITS } from '@/domain/board/limits';
import { findGeometryError, setShapeGeometry } from '@/domain/board/shapeEdits';
import { findExceededShapeLimit, getZoneSide, type BoardShape, type ShapeRole } from '@/domain/board/shapes';
import { getSymmetricCopies, type Symmetry } from '@/domain/board/symmetry';
import type { DocumentEdit } from '@/domain/board/types';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Geometry, ShapeKind } from '@/domain/geometry/outline';
import type { Point } from '@/domain/geometry/point';
import { createPolygon } from '@/domain/geometry/transform';
import { getShapeName } from '@/i18n/formatText';
import { useToastStore } from '@/store/useToastStore';

import type { DataState, PolygonDraft } from './useDataState';

/** Each command that is refused says why in a toast. */
export interface ShapeCommands {
  startShape: (role: ShapeRole, kind: ShapeKind) => void;
  extendPolygon: (draft: PolygonDraft, point: Point) => void;
  finishPolygon: (draft: PolygonDraft) => void;
  setGeometry: (shape: BoardShape, geometry: Geometry) => void;
  duplicateShape: (shape: BoardShape) => void;
  copySymmetrically: (shapes: BoardShape[], symmetry: Symmetry) => void;
}

export function useShapeCommands(dataState: DataState, view: BoardView): ShapeCommands {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const { applyEdit, setSelection, setPolygonDraft } = dataState;

  function checkLimits(roles: ShapeRole[]): boolean {
    const limitName = findExceededShapeLimit(dataState.document, roles);
    if (limitName) showToast('warning', t(`limits.${limitName}`, LIMITS[limitName]));
    return limitName === null;
  }

  function checkGeometry(geometry: Geometry): boolean {
    const error = findGeometryError(geometry);
    if (error) showToast('warning', t(`editor.geometryErrors.${error}`, LIMITS.vertexCount));
    return error === null;
  }

  function addAndSelect(role: ShapeRole, edit: DocumentEdit): void {
    const { terrain, markers } = applyEdit(edit);
    const shapes = role === 'terrain' ? terrain : markers;
    setSelection({ id: shapes[shapes.length - 1].id });
    setPolygonDraft(null);
  }

  function createShape(role: ShapeRole, geometry: Geometry): void {
    if (!checkLimits([role]) || !checkGeometry(geometry)) return;
    const label = getZoneSide(role) ? '' : `${getShapeName({ role, geometry, label: '' }, t)} 1`;
    addAndSelect(role, (document, context) => addShape(document, { role, geometry, label }, context));
  }

  return {
    startShape: (role, kind) => {
      if (kind !== 'polygon') {
        createShape(
          role,
          createDefaultGeometry(dataState.document, role, kind, getBoundsCenter(view.visibleArea)),
        );
      } else if (checkLimits([role])) {
        setSelection(null);
        setPolygonDraft({ role, points: [] });
      }
    },
    extendPolygon: (draft, point) => {
      if (draft.points.length < LIMITS.vertexCount.max)
        setPolygonDraft({ ...draft, points: [...draft.points, point] });
      else showToast('warning', t('editor.geometryErrors.vertexCount', LIMITS.vertexCount));
    },
    finishPolygon: ({ role, points }) => createShape(role, createPolygon(points)),
    setGeometry: (shape, geometry) => {
      if (checkGeometry(geometry)) applyEdit((document) => setShapeGeometry(document, shape.id, geometry));
    },
    duplicateShape: ({ id, role }) => {
      if (checkLimits([role]))
        addAndSelect(role, (document, context) => duplicateShape(document, id, context));
    },
    copySymmetrically: (shapes, symmetry) => {
      const copies = getSymmetricCopies(dataState.document, shapes, symmetry);
      if (copies.length === 0) {
        showToast('warning', t('symmetry.nothingToCopy'));
      } else if (checkLimits(copies.map((copy) => copy.role))) {
        applyEdit((document, context) => addShapes(document, copies, context));
        showToast('success', t('symmetry.copied', { count: copies.length }));
      }
    },
  };
}
