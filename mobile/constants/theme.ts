export interface Palette {
  scheme: 'light' | 'dark';
  page: readonly [string, string];
  /** Borders of what can be pressed, and icons. */
  outline: string;
  text: string;
  secondary: string;
  /** Text on a fill of `outline`. */
  inverse: string;
  card: string;
  cell: string;
  solid: string;
  backdrop: string;
  good: string;
  bad: string;
  warning: string;
}

export type Tone = 'text' | 'secondary' | 'inverse' | 'good' | 'bad' | 'warning';
export type Fill = 'card' | 'cell' | 'solid';

export const PALETTES: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    page: ['#EAE7FF', '#CEC6FF'],
    outline: '#0B004F',
    text: '#0B004F',
    secondary: '#312772',
    inverse: '#F8F7FF',
    card: '#0B004F0F',
    cell: '#0B004F20',
    solid: '#F8F7FF',
    backdrop: '#0B004F66',
    good: '#00432F',
    bad: '#7D000C',
    warning: '#4A3500',
  },
  dark: {
    scheme: 'dark',
    page: ['#04030E', '#0B0727'],
    outline: '#7F6BFF',
    text: '#C9C0FF',
    secondary: '#9E8EFF',
    inverse: '#04030E',
    card: '#4627FF24',
    cell: '#4627FF3D',
    solid: '#1B1160',
    backdrop: '#000000B3',
    good: '#4FFF96',
    bad: '#FF7D9C',
    warning: '#E6D75A',
  },
};

/** Records store the light value of a built-in mark colour. */
const DARK_MARK_COLORS: Record<string, string> = {
  '#1F4FD8': '#6FA0FF',
  '#B81F66': '#FF7DB8',
  '#007054': '#3FD9A4',
  '#A34800': '#FFA552',
  '#6A2FC9': '#B794FF',
  '#00697F': '#4FD3EB',
};

export function getMarkColor(storedColor: string, { scheme }: Palette): string {
  return (scheme === 'dark' && DARK_MARK_COLORS[storedColor.toUpperCase()]) || storedColor;
}

export const RADIUS = 5;
export const GAP = 5;
export const INSET = 10;
export const MIN_TARGET_SIZE = 44;
export const ROW_HEIGHT = 55;
export const BAR_HEIGHT = 60;
export const MAX_CONTENT_WIDTH = 720;
export const FADE_DURATION_MS = 125;

export const FONT_FAMILY = 'Oxanium_400Regular';
/** `tiny` is only for grids and tab labels. */
export const FONT_SIZES = { display: 31, title: 23, body: 19, label: 16, caption: 14, tiny: 12 };
export type FontSize = keyof typeof FONT_SIZES;

/** How far each size follows the phone's text size setting. Headings start large, so grow less. */
export const MAX_FONT_SCALES: Record<FontSize, number> = {
  display: 1.4,
  title: 1.6,
  body: 1.8,
  label: 2,
  caption: 2,
  tiny: 1.2,
};

/** For buttons, bars and tables, which share their width and would crowd out the content. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
