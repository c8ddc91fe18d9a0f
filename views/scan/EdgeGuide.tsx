import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getEdges, getGuide, type GuideShape} from '../../domain/photos/crop';
import type {Size} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';
import {useIsCompact} from '../../helpers/useIsCompact';
import {CornerMarks} from './CornerMarks';
import {messages} from './messages';
import {OutsideScrim} from './OutsideScrim';

const HINT_GAP = 12;

interface Props {
  viewSize: Size;
  shape: GuideShape;
  hint: string;
}

/** Dims the picture outside the guide, which also keeps the controls legible. */
export function EdgeGuide({viewSize, shape, hint}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const isCompact = useIsCompact();
  const guide = getGuide(viewSize, shape);
  const {bottom} = getEdges(guide);
  const innerHintPlacement = {
    maxWidth: guide.width - 2 * HINT_GAP,
    bottom: viewSize.height - bottom + HINT_GAP,
  };
  const textProps = {isCentered: true, maxFontSizeMultiplier: 1.2};
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <OutsideScrim size={viewSize} opening={guide} />
      <CornerMarks rectangle={guide} />
      {shape === 'card' ? (
        <View style={[styles.hint, {top: bottom + HINT_GAP}]}>
          <AppText variant="bodyStrong" color="white" {...textProps}>
            {hint}
          </AppText>
          {!isCompact && (
            <AppText variant="detail" color="onBrandSecondary" {...textProps}>
              {formatMessage(messages.privacyHint)}
            </AppText>
          )}
        </View>
      ) : (
        // A sheet's guide leaves no room underneath, so its hint goes inside.
        <View style={[styles.hint, styles.innerHint, innerHintPlacement]}>
          <AppText variant="detailStrong" color="white" {...textProps}>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  overlay: {pointerEvents: 'none'},
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  innerHint: {borderRadius: FIELD_RADIUS, backgroundColor: colors.black},
}));
