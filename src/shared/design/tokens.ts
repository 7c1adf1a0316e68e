export type ColorScheme = 'light' | 'dark';

const lightColors = {
  primary: '#2E7D32',
  primaryPressed: '#1B5E20',
  primaryTint: '#E8F5E9',
  onPrimary: '#FFFFFF',
  secondary: '#1565C0',
  secondaryTint: '#E3F2FD',
  page: '#F4F5F2',
  surface: '#FFFFFF',
  hairline: '#E2E5DF',
  text: '#171C18',
  textSecondary: '#59625B',
  caution: '#9A5200',
  cautionTint: '#FFF3E0',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  trail: '#2E7D32',
  trailTint: '#E8F5E9',
  campground: '#8A5A2B',
  campgroundTint: '#F5EDE4',
  park: '#00695C',
  parkTint: '#E0F0EE',
  longtrail: '#5E4B9B',
  longtrailTint: '#EEEAF8',
  gradeGentle: '#81C784',
  gradeModerate: '#1E9488',
  gradeSteep: '#17498A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A color that has a matching tint for backgrounds. */
export type Tone = {
  [Name in ColorName]: `${Name}Tint` extends ColorName ? Name : never;
}[ColorName];

const darkColors: Colors = {
  primary: '#81C784',
  primaryPressed: '#A5D6A7',
  primaryTint: '#1C3320',
  onPrimary: '#101411',
  secondary: '#64B5F6',
  secondaryTint: '#14283C',
  page: '#101411',
  surface: '#1A201B',
  hairline: '#2C352E',
  text: '#EDF1EC',
  textSecondary: '#A5AFA7',
  caution: '#FFB74D',
  cautionTint: '#3A2A12',
  danger: '#EF9A9A',
  dangerTint: '#3D1B1B',
  trail: '#81C784',
  trailTint: '#1C3320',
  campground: '#D9AE82',
  campgroundTint: '#35291D',
  park: '#6CCBBE',
  parkTint: '#14312D',
  longtrail: '#B9A9EC',
  longtrailTint: '#292340',
  gradeGentle: '#81C784',
  gradeModerate: '#2BB3A5',
  gradeSteep: '#5C93E0',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colors drawn over pictures and maps, the same in both schemes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#101411',
  brand: '#1B5E20',
  route: '#5BE06A',
  routeCasing: '#0F3D1E',
  warning: '#FFB74D',
  backdrop: 'rgba(16, 20, 17, 0.5)',
  pictureScrim: 'rgba(8, 24, 14, 0.88)',
  pictureScrimClear: 'rgba(8, 24, 14, 0)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(16, 20, 17, 0.08)' },
  floating: { boxShadow: '0 2px 10px rgba(16, 20, 17, 0.2)' },
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  timer: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  credit: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
};
