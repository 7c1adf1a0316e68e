/** Places that the screenshots use, by dataset. */
export const SHOWCASE = {
  real: { hike: 'Half Dome', queryText: 'dome', campground: 'Upper Pines' },
  demo: { hike: 'Mount Larkspur', queryText: 'lake', campground: 'Larkspur Meadow Campground' },
};
