import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {PhotoImage} from '../../components/photos/PhotoImage';
import type {PhotoDraft} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';

const BOX_ASPECT_RATIO = 1.55;

interface Props {
  photo: PhotoDraft;
  hidesFailureText?: boolean;
  /** Sets the width and the radius. */
  style: StyleProp<ViewStyle>;
}

/** A card-shaped box. An upright sheet is shown whole, since its middle may be blank. */
export function DocumentThumbnail({
  photo,
  hidesFailureText,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const aspectRatio = photo.width / photo.height;
  const widthPercent =
    aspectRatio < 1 ? (100 * aspectRatio) / BOX_ASPECT_RATIO : 100;
  return (
    <View style={[styles.box, style]}>
      <PhotoImage
        photo={photo}
        variant="thumbnail"
        hidesFailureText={hidesFailureText}
        style={[styles.photo, {width: `${widthPercent}%`}]}
      />
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  box: {
    aspectRatio: BOX_ASPECT_RATIO,
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
  photo: {flex: 1},
}));
