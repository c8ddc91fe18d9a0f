import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SCREEN_MARGIN} from '../../helpers/theme';
import type {PdfFile} from '../../services/media';
import {messages} from './messages';
import {PdfPageTile, TILE_PADDING} from './PdfPageTile';

interface Props {
  pdfFile: PdfFile;
  maxCount: number;
  /** `pageIndexes` is in page order. */
  onConfirm(pageIndexes: number[]): void;
}

export function PdfPageChoice({
  pdfFile,
  maxCount,
  onConfirm,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {pageCount} = pdfFile;
  const [selectedIndexes, setSelectedIndexes] = useState([0]);
  const pageIndexes = useMemo(
    () => Array.from({length: pageCount}, (_item, index) => index),
    [pageCount],
  );
  const isSingleChoice = maxCount === 1;
  const isFull = !isSingleChoice && selectedIndexes.length === maxCount;

  function togglePage(pageIndex: number): void {
    if (isSingleChoice) {
      setSelectedIndexes([pageIndex]);
    } else if (selectedIndexes.includes(pageIndex)) {
      setSelectedIndexes(selectedIndexes.filter(index => index !== pageIndex));
    } else {
      setSelectedIndexes(
        [...selectedIndexes, pageIndex].sort((first, second) => first - second),
      );
    }
  }

  return (
    <>
      <FlatList
        data={pageIndexes}
        extraData={selectedIndexes}
        numColumns={2}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={String}
        ListHeaderComponent={
          <AppText variant="detail" color="textSecondary" style={styles.hint}>
            {formatMessage(messages.pageLimit, {
              pageCount,
              maxCount: Math.min(maxCount, pageCount),
            })}
          </AppText>
        }
        contentContainerStyle={styles.pages}
        renderItem={({item: pageIndex}) => (
          <PdfPageTile
            pdfFile={pdfFile}
            pageIndex={pageIndex}
            isSelected={selectedIndexes.includes(pageIndex)}
            isDisabled={isFull && !selectedIndexes.includes(pageIndex)}
            onPress={() => togglePage(pageIndex)}
          />
        )}
      />
      <Button
        label={formatMessage(messages.usePages, {
          count: selectedIndexes.length,
        })}
        isDisabled={selectedIndexes.length === 0}
        onPress={() => onConfirm(selectedIndexes)}
        style={styles.confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: TILE_PADDING, paddingBottom: 8},
  pages: {paddingHorizontal: SCREEN_MARGIN - TILE_PADDING},
  confirm: {marginHorizontal: SCREEN_MARGIN, marginTop: 12},
});
