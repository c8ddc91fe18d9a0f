import pLimit from 'p-limit';
import {type ReactElement, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {SelectionMark} from '../../components/SelectionMark';
import {Touchable} from '../../components/Touchable';
import type {JpegImage, JpegOptions} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';
import type {PdfFile} from '../../services/media';
import {messages} from './messages';

export const TILE_PADDING = 6;

/** Large enough to read a page's heading. */
const PREVIEW_JPEG_OPTIONS: JpegOptions = {maxSide: 640, quality: 70};

// Queued here, so that a page that has scrolled away is never rendered.
const runSerially = pLimit(1);

/** Null until the page is rendered, and when rendering fails. */
function usePagePreview(pdfFile: PdfFile, pageIndex: number): JpegImage | null {
  const [preview, setPreview] = useState<JpegImage | null>(null);
  useEffect(() => {
    let isMounted = true;
    runSerially(() =>
      isMounted ? pdfFile.renderPage(pageIndex, PREVIEW_JPEG_OPTIONS) : null,
    ).then(setPreview, () => setPreview(null));
    return () => {
      isMounted = false;
    };
  }, [pdfFile, pageIndex]);
  return preview;
}

interface Props {
  pdfFile: PdfFile;
  pageIndex: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PdfPageTile({
  pdfFile,
  pageIndex,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const preview = usePagePreview(pdfFile, pageIndex);
  const label = formatMessage(messages.pageName, {position: pageIndex + 1});
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled]}>
      <View style={[styles.page, isSelected && styles.selectedPage]}>
        {preview ? (
          <PhotoImage photo={preview} variant="full" style={styles.preview} />
        ) : (
          <Icon name="file-text" size={32} color="textSecondary" />
        )}
      </View>
      <View style={styles.caption}>
        <SelectionMark isSelected={isSelected} />
        <AppText variant="detailStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  tile: {width: '50%', gap: 8, padding: TILE_PADDING},
  disabled: {opacity: 0.45},
  page: {
    aspectRatio: 210 / 297,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: FIELD_RADIUS,
    borderWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedPage: {borderColor: colors.primary},
  preview: {width: '100%', height: '100%'},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flexShrink: 1},
}));
