/** Which column a dragged card would land in. */

const EDGE_WIDTH = 40;

export interface BoardGeometry {
  boardWidth: number;
  /** The distance from one column's left edge to the next one's. */
  columnStride: number;
  columnCount: number;
  /** The column at the board's left edge. */
  visibleIndex: number;
}

export interface DropTarget {
  columnIndex: number;
  /** -1 at the left edge, 1 at the right edge, otherwise 0. */
  edgeDirection: number;
  hasScrolled: boolean;
}

export function clampColumnIndex({ columnCount }: Pick<BoardGeometry, 'columnCount'>, index: number): number {
  return Math.max(0, Math.min(index, columnCount - 1));
}

/**
 * Returns `currentTarget` itself while nothing changes. While the pointer rests at an edge, the target stays
 * the column that was scrolled to, and does not run ahead to the next one under the pointer.
 */
export function findDropTarget(
  geometry: BoardGeometry,
  pointerX: number,
  currentTarget: DropTarget | null,
): DropTarget {
  const { boardWidth, columnStride, visibleIndex } = geometry;
  const edgeDirection = Number(pointerX > boardWidth - EDGE_WIDTH) - Number(pointerX < EDGE_WIDTH);
  const columnOffset = edgeDirection < 0 ? -1 : Math.floor(pointerX / columnStride);
  const columnIndex = clampColumnIndex(geometry, visibleIndex + columnOffset);
  const isUnchanged =
    currentTarget?.edgeDirection === edgeDirection &&
    (edgeDirection !== 0 || currentTarget.columnIndex === columnIndex);
  return isUnchanged ? currentTarget : { columnIndex, edgeDirection, hasScrolled: false };
}

/** The first step at an edge brings the target into view. Each later step goes one column further. */
export function advanceEdgeScroll(geometry: BoardGeometry, target: DropTarget): DropTarget {
  const step = target.hasScrolled ? target.edgeDirection : 0;
  return { ...target, columnIndex: clampColumnIndex(geometry, target.columnIndex + step), hasScrolled: true };
}
