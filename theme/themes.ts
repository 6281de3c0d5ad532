const darkColors = {
  background: '#000000',
  surface: '#161819',
  surfaceRaised: '#222627',
  divider: '#2a2f30',
  outline: '#667071',
  textPrimary: '#f5f7f7',
  textSecondary: '#9ca6a7',
  accent: '#6fd0d3',
  onAccent: '#001f20',
  warning: '#f0b93a',
  warningSurface: '#2e2306',
  error: '#ff7b7b',
  /** Behind controls and badges that lie on artwork. It is dark in both themes. */
  scrim: '#000000b8',
  onScrim: '#f5f7f7',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  stageColors: string[];
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  stageColors: ['#c792ff', '#8ea2ff', '#4fd1c5', '#8bd66b', '#ff9ecb', '#ffab70'],
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...darkColors,
    background: '#ffffff',
    surface: '#f1f4f4',
    surfaceRaised: '#e3e8e8',
    divider: '#dbe1e1',
    outline: '#7a8586',
    textPrimary: '#0c1112',
    textSecondary: '#556162',
    accent: '#176c70',
    onAccent: '#ffffff',
    warning: '#805a00',
    warningSurface: '#fff2cf',
    error: '#a3202c',
  },
  stageColors: ['#7a35c2', '#3a4fc4', '#0a6f66', '#2f6f16', '#a8266b', '#9c4508'],
};

/** Stage colors repeat by index. A stage that the festival does not list (-1) gets the accent. */
export function getStageColor({ stageColors, colors }: Theme, stageIndex: number): string {
  return stageColors[stageIndex % stageColors.length] ?? colors.accent;
}

/** Returns the colors of the tile that replaces missing artwork. They depend on `id` alone. */
export function getFallbackColors(
  id: string,
): Record<'background' | 'pattern' | 'foreground', string> {
  const hue = Array.from(id).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 360,
    0,
  );
  return {
    background: `hsl(${hue}, 48%, 20%)`,
    pattern: `hsl(${hue}, 46%, 27%)`,
    foreground: `hsl(${(hue + 30) % 360}, 90%, 84%)`,
  };
}
