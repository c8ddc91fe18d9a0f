import type {ReactElement, ReactNode} from 'react';
import {FlatList, type FlatListProps, StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {SCREEN_MARGIN} from '../../helpers/theme';

interface Props<Item>
  extends Pick<
    FlatListProps<Item>,
    'ListHeaderComponent' | 'ListEmptyComponent'
  > {
  map: ReactNode;
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactElement;
}

/** A fixed map above a virtualised card of rows. */
export function MapAndList<Item>({
  map,
  items,
  renderRow,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <>
      {map && <View style={styles.map}>{map}</View>}
      <FlatList
        data={items}
        renderItem={({item, index}) => (
          <CardSegment index={index} count={items.length}>
            {renderRow(item, index)}
          </CardSegment>
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponentStyle={styles.listHeader}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {flexGrow: 4, flexBasis: 0},
  list: {flexGrow: 5, flexBasis: 0},
  listContent: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
  listHeader: {gap: 8, marginBottom: 8},
});
