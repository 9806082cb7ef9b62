export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  bold_italic: 'Inter-BoldItalic',
};

const face = (fontSize, lineHeight, weight, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  letterSpacing,
  fontFamily: FONTS[weight],
});

export const TYPE = {
  brand: face(28, 34, 'bold', -0.5),
  title: face(24, 30, 'bold', -0.3),
  heading: face(19, 26, 'semibold'),
  writing: face(17, 26, 'regular'),
  name: face(17, 22, 'semibold'),
  body: face(16, 22, 'regular'),
  small: face(14, 20, 'regular'),
  tiny: face(12, 16, 'medium'),
};

export const MARGIN = 16;
export const CORNER = 12;
export const SHEET_CORNER = 20;
export const TOUCH = 44;
export const DOUBLE_TAP_MS = 500;
/** Room at the end of a list, so its last row can clear the floating button. */
export const FLOATING_CLEARANCE = 96;

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  raised: '#FFFFFF',
  well: '#F2F4F6',
  line: '#E3E7EB',
  text: '#151B23',
  soft: '#596573',
  hint: '#616D7B',
  track: '#C3CAD2',
  accent: '#0B7468',
  on_accent: '#FFFFFF',
  danger: '#C2272D',
  on_danger: '#FFFFFF',
  mark: '#FFE48A',
  mark_wash: 'rgba(255, 210, 60, 0.22)',
  star: '#B97A00',
  added: '#D3EEDD',
  removed: '#FBE3E4',
  toast: '#1F2833',
  on_toast: '#FFFFFF',
  toast_action: '#5FD4C2',
  toast_danger: '#FF8F8F',
  scrim: 'rgba(12, 16, 21, 0.55)',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#151B23',
  raised: '#1F2833',
  well: '#222B36',
  line: '#303B48',
  text: '#E9EDF1',
  soft: '#A3AFBC',
  hint: '#98A4B2',
  track: '#4B5868',
  accent: '#5FD4C2',
  on_accent: '#06231F',
  danger: '#FF8F8F',
  on_danger: '#2E0A0C',
  mark: '#6A5410',
  mark_wash: 'rgba(255, 210, 60, 0.14)',
  star: '#EDC65B',
  added: '#1F4A35',
  removed: '#4A252B',
  toast: '#364252',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** A well needs to be lighter than a dark sheet to be seen on it. */
export const DARK_SHEET_COLORS = {
  ...DARK_COLORS,
  well: '#2A3441',
  line: '#3A4655',
};

/** Ink and tint, by day and then by night. */
export const FOLDER_COLORS = {
  slate: ['#52606F', '#EEF1F4', '#AEB9C6', '#27313D'],
  teal: ['#0B7468', '#E2F4F0', '#5FD4C2', '#1A3535'],
  blue: ['#2560C4', '#E7EFFC', '#8DB6FA', '#1E2E48'],
  violet: ['#6B46C8', '#F0EBFC', '#BBA5F7', '#2D2947'],
  rose: ['#B92D63', '#FCEAF1', '#F79BBE', '#3C2534'],
  rust: ['#AE4416', '#FDEDE4', '#F7A67E', '#3A2A25'],
  amber: ['#875C00', '#FDF4D7', '#EDC65B', '#35301F'],
  green: ['#357225', '#EAF5E2', '#9AD683', '#233324'],
};

export const FOLDER_ICONS = `book folder chef receipt people plane inbox basket
  notebook house heart briefcase school music film camera gift dumbbell car leaf
  paw wine wrench idea place wallet pill star calendar checklist`.split(/\s+/);

/** Under these, a screen leaves out what it can do without. */
export const SMALL_PHONE = {width: 360, height: 680};
