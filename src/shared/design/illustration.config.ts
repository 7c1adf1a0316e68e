export const LANDSCAPE_PALETTES = {
  light: {
    sun: '#FFFFFF',
    farRidge: '#B7DDBE',
    mountain: '#6DBB73',
    mountainShade: '#4C9F55',
    snow: '#FFFFFF',
    meadow: '#3C8E45',
    lake: '#8FD0FF',
    foreground: '#22692A',
    tree: '#0F3D1E',
    tent: '#F5E3C8',
    tentShade: '#C99B66',
  },
  dark: {
    sun: '#E6EDF3',
    farRidge: '#2B4A42',
    mountain: '#3D7149',
    mountainShade: '#2E5A3A',
    snow: '#CBD8D2',
    meadow: '#265230',
    lake: '#39739C',
    foreground: '#183A20',
    tree: '#0A2211',
    tent: '#E8CFA6',
    tentShade: '#9A7348',
  },
};

/** Top and horizon colors. An odd count combines with mirroring into twice as many variants. */
export const SKY_GRADIENTS = {
  light: [
    ['#A9D6FB', '#EAF5FE'],
    ['#C3CDF5', '#FDEEDC'],
    ['#9FDCD9', '#F3F8E6'],
  ],
  dark: [
    ['#0F2138', '#27465C'],
    ['#1F1F3D', '#4A4060'],
    ['#0E2A2E', '#28504D'],
  ],
};
