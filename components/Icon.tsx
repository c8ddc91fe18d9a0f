import {
  type FillGlyphMapType,
  IconFill,
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {ReactElement} from 'react';
import {useTheme} from '../helpers/styles';
import type {ColorName} from '../helpers/theme';

const FILLED_SUFFIX = '-filled';

/** An Ant Design outline icon, or a filled one with the `-filled` suffix. */
export type IconName =
  | OutlineGlyphMapType
  | `${FillGlyphMapType}${typeof FILLED_SUFFIX}`;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, size = 24, color = 'text'}: Props): ReactElement {
  const {colors} = useTheme();
  const glyphProps = {
    size,
    color: colors[color],
    allowFontScaling: false,
    'aria-hidden': true,
  };
  return name.endsWith(FILLED_SUFFIX) ? (
    <IconFill
      name={name.replace(FILLED_SUFFIX, '') as FillGlyphMapType}
      {...glyphProps}
    />
  ) : (
    <IconOutline name={name as OutlineGlyphMapType} {...glyphProps} />
  );
}
