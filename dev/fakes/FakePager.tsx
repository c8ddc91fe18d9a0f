import {
  Children,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import type {PagerProps} from '../../services/views';

/**
 * Mounts every page, as the native pager does, and hides all but the current
 * one from queries. Swipe with `fireEvent(pager, 'swipe', pageIndex)`.
 */
export function FakePager({
  ref,
  initialPageIndex,
  isScrollEnabled,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const [currentIndex, setCurrentIndex] = useState(initialPageIndex);

  function setPage(pageIndex: number): void {
    setCurrentIndex(pageIndex);
    onPageChange(pageIndex);
  }

  useImperativeHandle(ref, () => ({setPage}));
  const eventProps = {onSwipe: isScrollEnabled ? setPage : undefined};

  return (
    <View testID="pager" {...eventProps}>
      {Children.map(children, (page, pageIndex) => (
        <View aria-hidden={pageIndex !== currentIndex}>{page}</View>
      ))}
    </View>
  );
}
