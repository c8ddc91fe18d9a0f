import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {photoViewerScreen} from '../../components/screens';
import {Touchable} from '../../components/Touchable';
import type {PhotoDraft} from '../../domain/photos/photo';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS, MIN_TOUCH_SIZE} from '../../helpers/theme';
import {useIsCompact} from '../../helpers/useIsCompact';
import {messages} from './messages';

const CELL_PADDING = 3;

interface Props {
  photos: PhotoDraft[];
  /** Adds a remove button to each photo. */
  onRemove?(index: number): void;
  /** Fills one more cell, after the photos. */
  children?: ReactNode;
}

/** Thumbnails, each of which opens the full-screen viewer. */
export function PhotoGrid({photos, onRemove, children}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const values = {position: index + 1, count: photos.length};
        return (
          <View key={index} style={styles.cell}>
            <Touchable
              aria-label={formatMessage(messages.viewPhoto, values)}
              onPress={() =>
                navigation.open(photoViewerScreen, {
                  photos,
                  initialIndex: index,
                })
              }>
              <PhotoImage
                photo={photo}
                variant="thumbnail"
                hidesFailureText={isCompact}
                style={styles.photo}
              />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={formatMessage(messages.removePhoto, values)}
                onPress={() => onRemove(index)}
                style={styles.removeButton}>
                <View style={styles.removeMark}>
                  <Icon name="close" size={14} color="white" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {children && <View style={styles.cell}>{children}</View>}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {width: '33.33%', padding: CELL_PADDING},
  photo: {aspectRatio: 1, borderRadius: FIELD_RADIUS},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: {padding: 7, borderRadius: 14, backgroundColor: colors.scrim},
}));
