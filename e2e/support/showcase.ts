/** Places that the screenshots use, by dataset. */
export const SHOWCASE = {
  real: {
    hike: 'Half Dome',
    queryText: 'dome',
    campground: 'Upper Pines Campground',
    dispersedCampground: 'Hells Half Acre Saddle',
    park: 'Yosemite National Park',
    longTrail: 'John Muir Trail',
  },
  demo: {
    hike: 'Mount Larkspur',
    queryText: 'lake',
    campground: 'Larkspur Meadow Campground',
    dispersedCampground: 'Sage Creek Bench',
    park: 'Larkspur Basin Park',
    longTrail: 'Larkspur Highline Trail',
  },
};
