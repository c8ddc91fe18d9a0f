import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {Document} from '../../domain/documents/document';
import {useStatusBarStyle} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {getDocumentQualifier, getDocumentTypeName} from '../../i18n/documents';
import {joinDetails} from '../../i18n/text';
import {useServices} from '../../services/context';
import type {PagerHandle} from '../../services/views';
import {DocumentPage} from './DocumentPage';
import {DocumentStrip} from './DocumentStrip';
import {messages} from './messages';

interface Props {
  /** At least one. */
  documents: Document[];
  onClose(): void;
}

/** Mounts the current page and its two neighbours, so at most three are decrypted. */
export function DocumentCarousel({documents, onClose}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {Pager} = useServices();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<PagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasShownPhoto, setHasShownPhoto] = useState(false);
  const markPhotoShown = useCallback(() => setHasShownPhoto(true), []);
  useStatusBarStyle('dark');

  // A sync may remove documents while Inspection is open.
  const currentIndex = Math.min(pageIndex, documents.length - 1);
  const currentDocument = documents[currentIndex];
  // The other photos and pages, and the strip, would delay the first photo.
  const showsEverything = useDeferredValue(
    hasShownPhoto || documents[0].photos.length === 0,
  );
  const pageDocuments = showsEverything ? documents : documents.slice(0, 1);

  function changePage(index: number): void {
    setPageIndex(index);
    setIsZoomed(false);
  }

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 10)},
      ]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {getDocumentTypeName(currentDocument.type)}
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {joinDetails([
              getDocumentQualifier(currentDocument),
              formatMessage(messages.position, {
                position: currentIndex + 1,
                count: documents.length,
              }),
            ])}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={formatMessage(messages.close)}
          color="text"
          background="background"
          onPress={onClose}
        />
      </View>
      <Pager
        ref={pagerRef}
        initialPageIndex={0}
        isScrollEnabled={!isZoomed}
        onPageChange={changePage}>
        {pageDocuments.map((document, index) => (
          <View
            key={index}
            collapsable={false}
            aria-hidden={index !== currentIndex}
            style={styles.page}>
            {Math.abs(index - currentIndex) <= 1 && (
              <DocumentPage
                key={document.id}
                document={document}
                showsAllPhotos={showsEverything}
                onPhotoShown={markPhotoShown}
                onZoomChange={setIsZoomed}
              />
            )}
          </View>
        ))}
      </Pager>
      {showsEverything && (
        <DocumentStrip
          documents={documents}
          currentIndex={currentIndex}
          onSelect={index => pagerRef.current?.setPage(index)}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  titles: {flex: 1},
  page: {flex: 1},
}));
