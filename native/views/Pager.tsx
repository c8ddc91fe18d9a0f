import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import PagerView from 'react-native-pager-view';
import type {PagerProps} from '../../services/views';

export function Pager({
  ref,
  initialPageIndex,
  isScrollEnabled,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const currentPageIndex = useRef(initialPageIndex);

  // The native view may also report the initial page and a programmatic jump.
  function reportPage(pageIndex: number): void {
    if (pageIndex !== currentPageIndex.current) {
      currentPageIndex.current = pageIndex;
      onPageChange(pageIndex);
    }
  }

  useImperativeHandle(ref, () => ({
    setPage(pageIndex) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
      reportPage(pageIndex);
    },
  }));

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      scrollEnabled={isScrollEnabled}
      onPageSelected={event => reportPage(event.nativeEvent.position)}>
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
