/** Places that the screenshots use, by dataset. */
export const SHOWCASE = {
  real: {
    hike: 'Half Dome',
    queryText: 'dome',
    campground: 'Upper Pines Campground',
    longTrail: 'John Muir Trail',
  },
  demo: {
    hike: 'Mount Larkspur',
    queryText: 'lake',
    campground: 'Larkspur Meadow Campground',
    longTrail: 'Larkspur Highline Trail',
  },
};
