import { Platform, StyleSheet } from 'react-native';

const palette = {
  navy: '#182350',
  navyDark: '#0F1838',
  blue: '#3D5AFE',
  gold: '#B9915E',
  white: '#FFFFFF',
  ink: '#1A1A2E',
  slate: '#5B6779',
  steel: '#E0E6F0',
  mist: '#EEF1F7',
  paper: '#F5F6FA',
};

export const colors = {
  primary: palette.navy,
  primaryDark: palette.navyDark,
  accent: palette.blue,
  ornament: palette.gold,
  page: palette.paper,
  card: palette.white,
  border: palette.steel,
  hairline: palette.mist,
  text: palette.ink,
  muted: palette.slate,
  onDark: palette.white,
  mutedOnDark: '#C5CDE6',
  scrim: 'rgba(15, 24, 56, 0.6)',
};

/** Text and the tint behind it, each pair at 4.5:1 or better. */
export const tones = {
  blue: { ink: '#2E47E0', tint: '#E8EEFF' },
  green: { ink: '#2E7D32', tint: '#E8F5E9' },
  orange: { ink: '#A84300', tint: '#FFF3E0' },
  red: { ink: '#B91C1C', tint: '#FEE2E2' },
  teal: { ink: '#00696F', tint: '#E0F7FA' },
  purple: { ink: '#7B1FA2', tint: '#F3E5F5' },
  grey: { ink: palette.slate, tint: palette.mist },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };
export const radius = { control: 12, card: 16, chip: 20, sheet: 26, round: 999 };
export const TOUCH_TARGET = 44;
export const WIDE_FROM = 900;

const font = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
const [regular, semiBold, bold] = ['InterRegular', 'InterSemiBold', 'InterBold'].map(font);

export const type = StyleSheet.create({
  display: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  strong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 12, lineHeight: 16, color: colors.muted },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17, color: colors.muted },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.muted,
  },
});

export const cardShadow = { boxShadow: '0 4px 12px rgba(184, 196, 214, 0.2)' };

/** The few arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { padding: space.lg, gap: space.md, width: '100%', maxWidth: 1080, alignSelf: 'center' },
});
