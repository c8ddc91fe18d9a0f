import {type ReactElement, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {describeBoundary} from '../groundText';
import {boundaryMessages as messages} from '../messages';
import type {BoundaryEditor} from './useBoundaryDraft';

/** At 200%, the footer would leave no room for the map. */
const MAX_FONT_SCALE = 1.4;

/** The area, above the vertex count or a fault of the shape. */
export function BoundarySummary({
  editor,
}: {
  editor: BoundaryEditor;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {boundary, vertices, incompleteRings, hasCrossing} = editor;
  const areaText = useMemo(() => describeBoundary(boundary), [boundary]);
  const defaultDetail = hasCrossing ? messages.crossing : messages.vertexCount;
  const detail =
    incompleteRings.length > 0 ? messages.incomplete : defaultDetail;
  return (
    <View accessible aria-live="polite">
      <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {areaText}
      </AppText>
      <AppText
        variant="detail"
        color={detail === messages.crossing ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatMessage(detail, {count: vertices.length})}
      </AppText>
    </View>
  );
}
