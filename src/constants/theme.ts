export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error';

/** `stroke` is for lines and icons; only `text` has a contrast of 4.5:1 on `container`. */
interface ToneColors {
  stroke: string;
  text: string;
  container: string;
}

const LIGHT_COLORS = {
  header: '#0A5F6B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFE6E9',
  primary: '#08727F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F0F2',
  background: '#F1F4F5',
  surface: '#FFFFFF',
  text: '#12202A',
  secondaryText: '#566672',
  divider: '#E1E7EA',
  outline: '#8797A1',
  switchThumb: '#FFFFFF',
  leaderBadge: '#F5B82E',
  onLeaderBadge: '#4A3200',
  labelBackground: '#F1F4F5D9',
  scrim: '#0A161CA0',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  header: '#0D2F36',
  primary: '#4FC8D6',
  onPrimary: '#04262B',
  primaryContainer: '#16363D',
  background: '#0C1418',
  surface: '#172228',
  text: '#E9F0F3',
  secondaryText: '#9AABB5',
  divider: '#27353D',
  outline: '#5F727D',
  labelBackground: '#0C1418D9',
  scrim: '#000000B0',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

function createBaseTones(colors: Theme['colors']): Record<'primary' | 'neutral', ToneColors> {
  return {
    primary: { stroke: colors.primary, text: colors.primary, container: colors.primaryContainer },
    neutral: { stroke: colors.outline, text: colors.secondaryText, container: colors.divider },
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    ...createBaseTones(LIGHT_COLORS),
    success: { stroke: '#1A9450', text: '#11703B', container: '#E1F5E9' },
    warning: { stroke: '#B98300', text: '#7A5500', container: '#FDF1D0' },
    error: { stroke: '#D93636', text: '#B92424', container: '#FDE8E8' },
  },
  shadows: { card: '0px 1px 3px #12202A1A', floating: '0px 3px 10px #12202A38' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: {
    ...createBaseTones(DARK_COLORS),
    success: { stroke: '#3DD07F', text: '#6FE0A0', container: '#13321F' },
    warning: { stroke: '#F2C230', text: '#F5D26A', container: '#382D0C' },
    error: { stroke: '#FF6B6B', text: '#FF9494', container: '#3B1A1C' },
  },
  shadows: { card: '0px 1px 3px #00000040', floating: '0px 3px 10px #00000080' },
};
