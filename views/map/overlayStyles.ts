import {MAP_SHADOW} from '../../components/map/mapColors';
import {createUseStyles} from '../../helpers/styles';
import {CARD_RADIUS} from '../../helpers/theme';

/** At 200%, the cards would cover the whole map. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;

export const useOverlayStyles = createUseStyles(({colors}) => ({
  card: {
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: MAP_SHADOW,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1},
  footer: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
