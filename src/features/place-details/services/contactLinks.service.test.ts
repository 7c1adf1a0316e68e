import { Platform } from 'react-native';

import { buildDirectionsUrl, buildPhoneUrl } from './contactLinks.service';

it("addresses the platform's maps app by coordinates", () => {
  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=43.00000,-110.50000',
    android: 'geo:43.00000,-110.50000?q=43.00000,-110.50000',
  });

  expect(buildDirectionsUrl({ lat: 43, lon: -110.5 })).toBe(expectedUrl);
});

it('pauses before dialing an extension', () => {
  expect(buildPhoneUrl('(209) 555-0100 ext. 3')).toBe('tel:2095550100,3');
});
