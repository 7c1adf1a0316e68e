import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Place } from '@/features/places';
import { writeJsonValue } from '@/shared/database';
import {
  buildCampgroundPlace,
  buildCampsite,
  buildParkPlace,
  buildWaypoint,
} from '@test/catalogueFactories';
import { createTestServices } from '@test/createTestServices';
import { buildFactSource, buildPlace } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

const PHOTO = { url: 'https://agency.example/1.jpg', title: 'Tent pad', credit: 'A. Ranger' };

function renderPlace(place: Place, subpath = '', services = createTestServices()) {
  services.api.onGet(`/places/${place.id}/`).reply(200, place);
  return renderApp(services, `places/${place.id}${subpath}`);
}

describe('campground', () => {
  it('opens the booking page', async () => {
    await renderPlace(buildCampgroundPlace({ bookingUrl: 'https://booking.example/7' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Book' }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://booking.example/7');
  });

  it('lists every site without a string outside Text, which a phone cannot draw', async () => {
    await renderPlace(buildCampgroundPlace({ sites: [buildCampsite()] }), '/sites');
    await screen.findByText('1 of 1 site');

    const viewsWithStrings = screen.root.findAll(
      ({ type, children }) =>
        String(type) === 'View' && children.some((child) => typeof child === 'string'),
    );

    expect(viewsWithStrings.length).toBe(0);
  });

  it('shows a closure', async () => {
    await renderPlace(buildCampgroundPlace({ closureText: 'Closed for season' }));

    expect(await screen.findByText('Closed for season')).toBeOnTheScreen();
  });

  it('restores the sites when a filter without matches is cleared', async () => {
    await renderPlace(buildCampgroundPlace({ sites: [buildCampsite({ kind: 'tent' })] }));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'RV' }));

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(screen.getByText('Tent only')).toBeOnTheScreen();
  });
});

describe('campsite', () => {
  it('distinguishes an absent hookup from an unknown one', async () => {
    const site = buildCampsite({ absentHookups: ['electric'] });
    await renderPlace(buildCampgroundPlace({ sites: [site] }), `/sites/${site.id}`);

    expect(await screen.findByTestId('site-fact-Electric hookup')).toHaveTextContent(/No$/);
    expect(screen.getByTestId('site-fact-Sewer hookup')).toHaveTextContent(/Not listed$/);
  });

  it('credits its photo', async () => {
    const site = buildCampsite({ photos: [PHOTO] });
    await renderPlace(buildCampgroundPlace({ sites: [site] }), `/sites/${site.id}`);

    expect(await screen.findByText('Photo: A. Ranger')).toBeOnTheScreen();
  });

  it('opens its photo with the title and credit', async () => {
    const site = buildCampsite({ photos: [PHOTO] });
    await renderPlace(buildCampgroundPlace({ sites: [site] }), `/sites/${site.id}`);

    fireEvent.press(await screen.findByText('Photo: A. Ranger'));

    expect(await screen.findByText(/Tent pad · Photo: A. Ranger/)).toBeOnTheScreen();
  });

  it('says so when the site is no longer listed', async () => {
    await renderPlace(buildCampgroundPlace(), '/sites/absent');

    expect(await screen.findByText('This site isn’t listed')).toBeOnTheScreen();
  });
});

describe('park', () => {
  it('dials the park', async () => {
    await renderPlace(buildParkPlace({ phone: '(209) 555-0100' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:2095550100');
  });

  it.each([
    [/posted no alerts/, [buildFactSource({ field: 'alerts' })]],
    [/no alert feed/, []],
  ])('explains an empty alert list with %s', async (expectedText, sources) => {
    await renderPlace({ ...buildParkPlace(), sources });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('long trail', () => {
  it('marks a seasonal stream', async () => {
    const waypoints = [buildWaypoint({ isSeasonal: true })];
    await renderPlace(buildPlace({ kind: 'longtrail', longTrail: { waypoints } }));

    expect(await screen.findByText('Seasonal, may be dry')).toBeOnTheScreen();
  });
});

describe('long trail with a section', () => {
  beforeEach(async () => {
    const services = createTestServices();
    const waypoints = [
      buildWaypoint({ mileFromStart: 0, name: 'Trailhead Spring' }),
      buildWaypoint({ mileFromStart: 1, name: 'Ridge Spring' }),
    ];
    await writeJsonValue(services.database, 'section:granite-ridge', { startM: 1112, endM: 2224 });
    await renderPlace(buildPlace({ kind: 'longtrail', longTrail: { waypoints } }), '', services);
    await screen.findByText(/^Your section/);
  });

  it('counts only the waypoints of the section', () => {
    expect(screen.getByText('Water (1)')).toBeOnTheScreen();
  });

  it('starts the profile at the distance and elevation where the section starts', () => {
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^0.7 mi · 6,890 ft/ });
  });

  it('opens the timeline of the section alone', async () => {
    fireEvent.press(screen.getByText('Ridge Spring'));
    await screen.findByRole('button', { name: 'Show my location' });

    expect(screen.queryByText('Trailhead Spring')).toBeNull();
  });
});
