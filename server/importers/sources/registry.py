from importers.sources import (
    blm_sites,
    hydrography,
    long_trails,
    openstreetmap,
    state_parks,
    usgs_trails,
)
from importers.sources.nps import alerts, campgrounds, parks, points, things_to_do
from importers.sources.nps import trails as nps_trails
from importers.sources.ridb import facilities
from importers.sources.usfs import opportunities, sites
from importers.sources.usfs import trails as usfs_trails

# In import order: hikes need trailheads, things to do need trails, water needs long trails.
SOURCES = {
    source.key: source
    for source in (
        parks.SOURCE,
        alerts.SOURCE,
        state_parks.SOURCE,
        points.SOURCE,
        facilities.SOURCE,
        campgrounds.SOURCE,
        sites.SOURCE,
        opportunities.SOURCE,
        blm_sites.SOURCE,
        nps_trails.SOURCE,
        things_to_do.SOURCE,
        usfs_trails.SOURCE,
        usgs_trails.SOURCE,
        *long_trails.SOURCES,
        hydrography.SOURCE,
        openstreetmap.SOURCE,
    )
}
