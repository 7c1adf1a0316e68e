from importers.source import Attribution

NPS = Attribution("National Park Service", "https://www.nps.gov")
USFS = Attribution("USDA Forest Service", "https://www.fs.usda.gov")
BLM = Attribution("Bureau of Land Management", "https://www.blm.gov")
USGS = Attribution("U.S. Geological Survey", "https://www.usgs.gov")
RECREATION_GOV = Attribution("Recreation.gov", "https://www.recreation.gov", "CC BY 4.0")
PCTA = Attribution("Pacific Crest Trail Association", "https://www.pcta.org", "CC BY 4.0")
NPS_AND_ATC = Attribution(
    "National Park Service and Appalachian Trail Conservancy",
    "https://www.nps.gov/appa/",
    "Public domain (federal share)",
)
OPENSTREETMAP = Attribution(
    "OpenStreetMap contributors (community data)", "https://www.openstreetmap.org/copyright", "ODbL"
)
