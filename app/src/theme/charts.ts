import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { FONTS } from './lettering';
import type { Look } from './look';

// Neighbours differ in lightness as well as hue, and each stands out from every theme's card.
const SERIES = {
  dark: ['#fb923c', '#60a5fa', '#5eead4', '#a78bfa', '#fde047', '#f472b6', '#a3e635'],
  light: ['#e2740f', '#3b6fe0', '#14a096', '#7c4de0', '#b88a08', '#d13b7c', '#5f9c14'],
};

/** The colour of a chart's nth part. The small ones at the end share a grey. */
export const seriesColour = (look: Look, index: number) =>
  SERIES[look.isDark ? 'dark' : 'light'][index] ?? look.muted;

/** On a light card the green and red of text are too heavy for a whole bar. */
export const barColours = (look: Look) =>
  look.isDark ? { up: look.good, down: look.bad } : { up: '#12a374', down: '#e96363' };

export const chartTheme = (look: Look): CartesianChartTheme => ({
  background: look.card,
  plotBackground: look.card,
  grid: look.border,
  axis: look.border,
  text: look.text,
  mutedText: look.muted,
  typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
});
