import { File } from 'expo-file-system';

import { getFile } from './fileStore';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: { cache: 'file:///cache/', join: jest.requireActual('expo-file-system').Paths.join },
}));

it('percent-encodes each character that java.net.URI rejects', () => {
  getFile('cache/import/Ridge [day 1] | #2.gpx');

  expect(File).toHaveBeenCalledWith('file:///cache/import/Ridge%20%5Bday%201%5D%20%7C%20%232.gpx');
});
