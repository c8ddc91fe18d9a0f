import {type ReactElement, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DOCUMENT_TYPE_ICONS} from '../../components/documentAppearance';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {Document} from '../../domain/documents/document';
import {getDocumentStatus} from '../../domain/documents/status';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS, SCREEN_MARGIN} from '../../helpers/theme';
import {getDocumentQualifier, getDocumentTypeName} from '../../i18n/documents';
import {joinDetails} from '../../i18n/text';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {messages, shortTypeMessages} from './messages';

const ITEM_GAP = 6;
const MIN_ITEM_WIDTH = 64;
const MAX_ITEM_WIDTH = 110;
/** A width that cuts the last visible item, to show that the strip scrolls. */
const SCROLLING_ITEM_WIDTH = 76;

function getItemWidth(windowWidth: number, itemCount: number): number {
  const fittingWidth =
    (windowWidth - 2 * SCREEN_MARGIN + ITEM_GAP) / itemCount - ITEM_GAP;
  return fittingWidth < MIN_ITEM_WIDTH
    ? SCROLLING_ITEM_WIDTH
    : Math.min(fittingWidth, MAX_ITEM_WIDTH);
}

interface ItemProps {
  document: Document;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

function StripItem({
  document,
  width,
  isSelected,
  onPress,
}: ItemProps): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const isExpired =
    getDocumentStatus(document, useAppSelector(selectToday)) === 'expired';
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails([
        getDocumentTypeName(document.type),
        getDocumentQualifier(document),
        isExpired && formatMessage(messages.expired),
      ])}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem, {width}]}>
      <Icon name={DOCUMENT_TYPE_ICONS[document.type]} color={color} />
      <AppText
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {formatMessage(shortTypeMessages[document.type])}
      </AppText>
      {isExpired && (
        <View style={styles.expiredMark}>
          <Icon name="exclamation-circle-filled" size={16} color="error" />
        </View>
      )}
    </Touchable>
  );
}

interface Props {
  documents: Document[];
  currentIndex: number;
  onSelect(index: number): void;
}

export function DocumentStrip({
  documents,
  currentIndex,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<Document>>(null);
  const windowWidth = useWindowDimensions().width;
  const itemWidth = getItemWidth(windowWidth, documents.length);
  const itemStride = itemWidth + ITEM_GAP;

  useEffect(() => {
    const itemCenter = SCREEN_MARGIN + (currentIndex + 0.5) * itemStride;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, itemCenter - windowWidth / 2),
    });
  }, [currentIndex, itemStride, windowWidth]);

  return (
    <FlatList
      ref={listRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={documents}
      initialNumToRender={6}
      getItemLayout={(_, index) => ({
        index,
        length: itemStride,
        offset: SCREEN_MARGIN + index * itemStride,
      })}
      renderItem={({item, index}) => (
        <StripItem
          document={item}
          width={itemWidth}
          isSelected={index === currentIndex}
          onPress={() => onSelect(index)}
        />
      )}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    />
  );
}

const useStyles = createUseStyles(({colors}) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stripContent: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - ITEM_GAP,
    paddingTop: 10,
  },
  item: {
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginRight: ITEM_GAP,
    borderRadius: FIELD_RADIUS,
    backgroundColor: colors.background,
  },
  selectedItem: {backgroundColor: colors.brand},
  expiredMark: {
    position: 'absolute',
    top: 4,
    right: 4,
    borderRadius: 8,
    backgroundColor: colors.white,
  },
}));
