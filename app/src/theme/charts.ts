import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { FONTS } from './lettering';
import type { Look } from './look';

// Neighbours differ in lightness as well as hue, and each stands out from every theme's card.
const SERIES = {
  dark: ['#fb923c', '#60a5fa', '#fde047', '#a78bfa', '#5eead4', '#f472b6', '#a3e635'],
  light: ['#dd6b0d', '#1d4ed8', '#a98307', '#6d28d9', '#0d9488', '#be185d', '#5a9410'],
};

/** The colour of a chart's nth part. The small ones at the end share a grey. */
export const seriesColour = (look: Look, index: number) =>
  SERIES[look.isDark ? 'dark' : 'light'][index] ?? look.muted;

export const chartTheme = (look: Look): CartesianChartTheme => ({
  background: look.card,
  plotBackground: look.card,
  grid: look.border,
  axis: look.border,
  text: look.text,
  mutedText: look.muted,
  typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
});
