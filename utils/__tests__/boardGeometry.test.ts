import { advanceEdgeScroll, findDropTarget } from '../boardGeometry';

const geometry = { boardWidth: 390, columnStride: 324, columnCount: 5, visibleIndex: 1 };

test.each([
  [20, 0, -1],
  [200, 1, 0],
  [340, 2, 0],
  [380, 2, 1],
])('a pointer at %d targets column %d with edge direction %d', (pointerX, columnIndex, edgeDirection) => {
  expect(findDropTarget(geometry, pointerX, null)).toMatchObject({ columnIndex, edgeDirection });
});

test('the target stays the scrolled-to column while the pointer rests at the edge', () => {
  const target = advanceEdgeScroll(geometry, findDropTarget(geometry, 380, null));

  expect(findDropTarget({ ...geometry, visibleIndex: 2 }, 385, target).columnIndex).toBe(2);
});

test.each([
  [2, 3],
  [4, 4],
])('a further edge step from column %d goes to column %d', (columnIndex, expectedIndex) => {
  const target = { columnIndex, edgeDirection: 1, hasScrolled: true };

  expect(advanceEdgeScroll(geometry, target).columnIndex).toBe(expectedIndex);
});
