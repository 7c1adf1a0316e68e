import { parseSection } from './section.service';

const LENGTH_M = 2_000_700;

it.each([
  ['12', '48.5', 12_000, 48_500],
  [' 0,5', '1,200', 500, 1_200_000],
  ['0', '2001', 0, LENGTH_M],
])('reads kilometers "%s" to "%s"', (start, end, startM, endM) => {
  expect(parseSection({ start, end }, LENGTH_M, 'metric')).toEqual({ range: { startM, endM } });
});

it.each([
  ['', '5', 'start'],
  ['1', 'five', 'end'],
  ['3000', '3001', 'start'],
  ['1', '2002', 'end'],
  ['9', '9', 'end'],
])('rejects "%s" to "%s" with an error on %s', (start, end, field) => {
  expect(parseSection({ start, end }, LENGTH_M, 'metric')).toEqual({
    errors: { [field]: expect.any(String) },
  });
});
