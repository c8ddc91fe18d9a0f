import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS, typography} from '../../helpers/theme';

export const useFieldStyles = createUseStyles(({colors}) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // iOS misplaces the text of a single-line input that has a lineHeight.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  picker: {flexDirection: 'row', alignItems: 'center', gap: 8},
  pickerValue: {flex: 1},
  needsReview: {
    borderColor: colors.reviewBorder,
    backgroundColor: colors.reviewSurface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
