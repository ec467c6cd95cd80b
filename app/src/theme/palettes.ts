export interface Palette {
  name: string;
  isDark: boolean;
  page: string;
  /** The page fades to this at its far corner. */
  edge: string;
  card: string;
  raised: string;
  border: string;
  text: string;
  muted: string;
  /** For fills, which carry dark text. */
  accentFill: string;
  /** For text and icons, where the fill's colour would be too faint. */
  accent: string;
}

const DARK = { isDark: true, text: '#f1f5f9' };
const LIGHT = { isDark: false, card: '#ffffff', edge: '#ffffff', text: '#1c1917' };

// prettier-ignore
export const PALETTES = {
  ember:   { ...DARK,  name: 'Ember',   page: '#0f172a', edge: '#020617', card: '#1e293b', raised: '#334155', border: '#475569', muted: '#a8b6ca', accentFill: '#f97316', accent: '#fb9645' },
  harbour: { ...DARK,  name: 'Harbour', page: '#0a1a2b', edge: '#030b14', card: '#132b42', raised: '#1f3d5a', border: '#36587a', muted: '#a2b9d0', accentFill: '#38bdf8', accent: '#5cc8fa' },
  moss:    { ...DARK,  name: 'Moss',    page: '#0d1a15', edge: '#040b08', card: '#182b23', raised: '#263e34', border: '#3d5a4d', muted: '#a4bbb0', accentFill: '#a3e635', accent: '#a3e635' },
  plum:    { ...DARK,  name: 'Plum',    page: '#181122', edge: '#09060f', card: '#281e37', raised: '#3a2e4e', border: '#55466e', muted: '#b9accd', accentFill: '#c084fc', accent: '#d0a4fd' },
  linen:   { ...LIGHT, name: 'Linen',   page: '#fef7ed', raised: '#faf1e3', border: '#e7d9c2', muted: '#655e58', accentFill: '#e8820c', accent: '#a04708' },
  frost:   { ...LIGHT, name: 'Frost',   page: '#f2f7fc', raised: '#ebf2f9', border: '#cfdcea', muted: '#526174', accentFill: '#38aef0', accent: '#03629a' },
  meadow:  { ...LIGHT, name: 'Meadow',  page: '#f4faef', raised: '#edf5e6', border: '#d2e2c5', muted: '#586450', accentFill: '#7cbf1e', accent: '#41690c' },
  petal:   { ...LIGHT, name: 'Petal',   page: '#fdf3f7', raised: '#faedf2', border: '#ecd2dd', muted: '#6a5a64', accentFill: '#f472b6', accent: '#ad1457' },
} satisfies Record<string, Palette>;

export type PaletteId = keyof typeof PALETTES;

export const PALETTE_IDS = Object.keys(PALETTES) as PaletteId[];
