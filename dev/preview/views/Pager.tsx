import {
  Children,
  type JSX,
  type PointerEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {PagerProps} from '../../../services/views';

const DRAG_THRESHOLD_PX = 10;
const SWIPE_THRESHOLD_PX = 60;

export function Pager({
  ref,
  initialPageIndex,
  isScrollEnabled,
  onPageChange,
  children,
}: PagerProps): JSX.Element {
  const pages = Children.toArray(children);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [dragOffset, setDragOffset] = useState(0);
  const [isSettling, setIsSettling] = useState(false);
  const startX = useRef<number | null>(null);

  const selectPage = (index: number): void => {
    setPageIndex(index);
    onPageChange(index);
  };

  useImperativeHandle(ref, () => ({
    setPage(index) {
      setIsSettling(false);
      selectPage(index);
    },
  }));

  const startDrag = ({isPrimary, clientX}: PointerEvent): void => {
    startX.current = isPrimary ? clientX : null;
    setIsSettling(false);
  };

  const moveDrag = ({clientX, buttons}: PointerEvent): void => {
    if (isScrollEnabled && buttons > 0 && startX.current !== null) {
      const offset = clientX - startX.current;
      setDragOffset(Math.abs(offset) > DRAG_THRESHOLD_PX ? offset : 0);
    }
  };

  const endDrag = (): void => {
    const targetIndex = pageIndex - Math.sign(dragOffset);
    if (Math.abs(dragOffset) > SWIPE_THRESHOLD_PX && targetIndex in pages) {
      selectPage(targetIndex);
    }
    startX.current = null;
    setIsSettling(true);
    setDragOffset(0);
  };

  return (
    <div
      className="pager"
      data-testid="pager"
      onDragStart={event => event.preventDefault()}
      onPointerDownCapture={startDrag}
      onPointerMoveCapture={moveDrag}
      onPointerUpCapture={endDrag}
      onPointerLeave={endDrag}>
      {pages.map((page, index) => (
        <div
          key={index}
          className={`pager-page ${isSettling ? 'settling' : ''}`}
          style={{
            translate: `calc(${(index - pageIndex) * 100}% + ${dragOffset}px)`,
          }}
          aria-hidden={index !== pageIndex}
          inert={index !== pageIndex}>
          {page}
        </div>
      ))}
    </div>
  );
}
