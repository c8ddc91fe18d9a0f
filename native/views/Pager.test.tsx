import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Pager} from './Pager';

jest.mock('react-native-pager-view', () => 'PagerView');

function renderPager() {
  const ref = createRef();
  const pageIndexes = [];
  render(
    <Pager
      ref={ref}
      initialPageIndex={1}
      isScrollEnabled
      onPageChange={pageIndex => pageIndexes.push(pageIndex)}
    />,
    {createNodeMock: () => ({setPageWithoutAnimation: jest.fn()})},
  );
  return {ref, pageIndexes};
}

function emitPageSelected(position) {
  fireEvent(screen.root, 'pageSelected', {nativeEvent: {position}});
}

it('reports a swipe but not the initial page', () => {
  const {pageIndexes} = renderPager();

  [1, 2].forEach(emitPageSelected);

  expect(pageIndexes).toEqual([2]);
});

it('reports a jump once when the native view reports it too', () => {
  const {ref, pageIndexes} = renderPager();

  ref.current.setPage(4);
  emitPageSelected(4);

  expect(pageIndexes).toEqual([4]);
});
