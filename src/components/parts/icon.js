import {memo} from 'react';
import layout from '../../theme/layout';
import {useTheme} from '../../theme/theme';
import * as ICONS from './icons';

/** `color` is a theme colour's name, or a colour. */
export default memo(function Icon({name, size = 22, color = 'text', filled}) {
  const {colors} = useTheme();
  const Drawing = ICONS[name] ?? ICONS.folder;
  const ink = colors[color] ?? color;
  return (
    <Drawing
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      style={layout.rigid}
    />
  );
});
