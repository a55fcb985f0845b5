import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/hooks/useApp';
import type { Opportunity } from '@/services/api/types';
import {
  advanceEdgeScroll,
  findDropTarget,
  type BoardGeometry,
  type DropTarget,
} from '@/utils/boardGeometry';

const EDGE_SCROLL_INTERVAL_MS = 700;

/** What a card's gesture reports to. It keeps its identity, so that a drag re-renders no card. */
export interface DragController {
  /** The dragged card's top left corner, in window coordinates. */
  cardPosition: SharedValue<{ x: number; y: number }>;
  start: (opportunity: Opportunity) => void;
  movePointer: (pointerX: number) => void;
  end: (isDropped: boolean) => void;
}

interface Drag {
  opportunity: Opportunity;
  /** Null until the pointer moves. */
  target: DropTarget | null;
}

interface BoardDragOptions {
  geometry: BoardGeometry;
  onScrollTo: (columnIndex: number) => void;
  onDrop: (opportunity: Opportunity, columnIndex: number) => void;
}

export function useBoardDrag(options: BoardDragOptions): { controller: DragController; drag: Drag | null } {
  const { haptics } = useServices();
  const cardPosition = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  // Gesture events arrive faster than renders, so the controller reads both of these through refs.
  const dragRef = useRef(drag);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const controller = useMemo(() => {
    function changeDrag(nextDrag: Drag | null): void {
      dragRef.current = nextDrag;
      setDrag(nextDrag);
    }

    function changeTarget(
      findTarget: (geometry: BoardGeometry, target: DropTarget | null) => DropTarget | null,
    ) {
      const currentDrag = dragRef.current;
      const target = currentDrag && findTarget(optionsRef.current.geometry, currentDrag.target);
      if (!currentDrag || target === currentDrag.target) return;
      if (currentDrag.target && target?.columnIndex !== currentDrag.target.columnIndex)
        haptics.playSelection();
      changeDrag({ ...currentDrag, target });
    }

    return {
      cardPosition,
      start(opportunity: Opportunity) {
        haptics.playSelection();
        changeDrag({ opportunity, target: null });
      },
      movePointer: (pointerX: number) =>
        changeTarget((geometry, target) => findDropTarget(geometry, pointerX, target)),
      scrollAtEdge() {
        changeTarget((geometry, target) => target && advanceEdgeScroll(geometry, target));
        const target = dragRef.current?.target;
        if (target) optionsRef.current.onScrollTo(target.columnIndex);
      },
      end(isDropped: boolean) {
        const endedDrag = dragRef.current;
        changeDrag(null);
        if (isDropped && endedDrag?.target)
          optionsRef.current.onDrop(endedDrag.opportunity, endedDrag.target.columnIndex);
      },
    };
  }, [cardPosition, haptics]);

  const edgeDirection = drag?.target?.edgeDirection ?? 0;
  useEffect(() => {
    if (edgeDirection === 0) return;
    const timer = setInterval(controller.scrollAtEdge, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [edgeDirection, controller]);

  return { controller, drag };
}
