/** The Tarnway mark, a ridge over a tarn, as filled paths in a 100 by 100 box. */
export const LOGO_SHAPES = [
  { fill: '#A5D6A7', path: 'M46 61L64 31L84 61Z' },
  { fill: '#FFFFFF', path: 'M16 61L41 19L66 61Z' },
  { fill: '#D4EBD5', path: 'M41 19L66 61H47L44 46L47 38Z' },
  { fill: '#8FD0FF', path: 'M22 74A28 8.5 0 1 0 78 74A28 8.5 0 1 0 22 74Z' },
  { fill: '#FFFFFF', path: 'M39 72.6H61A1.4 1.4 0 0 1 61 75.4H39A1.4 1.4 0 0 1 39 72.6Z' },
];
