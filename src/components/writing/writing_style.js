// Shared by the editor's web view and the native drawing, so that one can take the
// other's place without a line moving.
import {FONTS, TYPE} from '../../theme/tokens';

export const WRITING_PADDING = 6;
export const SMALLEST_HEIGHT = 48;
export const LIST_INDENT = 28;
export const MARKER_GAP = 6;
export const IMAGE_GAP = 8;
export const HEADING_GAP = 12;

export const headingFace = level => ({
  ...(level <= 2 ? TYPE.heading : TYPE.writing),
  fontFamily: FONTS.bold,
  letterSpacing: 0,
});

export const PLACEHOLDER = 'Start writing';
