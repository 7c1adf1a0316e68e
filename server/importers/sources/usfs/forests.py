"""Names of Forest Service units. The layers carry only an organization code."""

SERVICES_URL = "https://apps.fs.usda.gov/arcx/rest/services/EDW"

# By region and forest number, which are the first four digits of an organization code.
NATIONAL_FORESTS = {
    "0102": "Beaverhead-Deerlodge", "0103": "Bitterroot", "0104": "Idaho Panhandle",
    "0110": "Flathead", "0111": "Custer Gallatin", "0114": "Kootenai",
    "0115": "Helena-Lewis and Clark", "0116": "Lolo", "0117": "Nez Perce-Clearwater",
    "0202": "Bighorn", "0203": "Black Hills", "0204": "Grand Mesa, Uncompahgre and Gunnison",
    "0206": "Medicine Bow-Routt", "0207": "Nebraska", "0209": "Rio Grande",
    "0210": "Arapaho-Roosevelt", "0212": "Pike-San Isabel", "0213": "San Juan", "0214": "Shoshone",
    "0215": "White River", "0301": "Apache-Sitgreaves", "0302": "Carson", "0303": "Cibola",
    "0304": "Coconino", "0305": "Coronado", "0306": "Gila", "0307": "Kaibab", "0308": "Lincoln",
    "0309": "Prescott", "0310": "Santa Fe", "0312": "Tonto", "0401": "Ashley", "0402": "Boise",
    "0403": "Bridger-Teton", "0407": "Dixie", "0408": "Fishlake", "0410": "Manti-La Sal",
    "0412": "Payette", "0413": "Salmon-Challis", "0414": "Sawtooth", "0415": "Caribou-Targhee",
    "0417": "Humboldt-Toiyabe", "0419": "Uinta-Wasatch-Cache", "0501": "Angeles",
    "0502": "Cleveland", "0503": "Eldorado", "0504": "Inyo", "0505": "Klamath", "0506": "Lassen",
    "0507": "Los Padres", "0508": "Mendocino", "0509": "Modoc", "0510": "Six Rivers",
    "0511": "Plumas", "0512": "San Bernardino", "0513": "Sequoia", "0514": "Shasta-Trinity",
    "0515": "Sierra", "0516": "Stanislaus", "0517": "Tahoe", "0601": "Deschutes",
    "0602": "Fremont-Winema", "0603": "Gifford Pinchot", "0604": "Malheur",
    "0605": "Mt. Baker-Snoqualmie", "0606": "Mt. Hood", "0607": "Ochoco", "0609": "Olympic",
    "0610": "Rogue River-Siskiyou", "0612": "Siuslaw", "0614": "Umatilla", "0615": "Umpqua",
    "0616": "Wallowa-Whitman", "0617": "Okanogan-Wenatchee", "0618": "Willamette",
    "0621": "Colville", "0802": "Daniel Boone", "0803": "Chattahoochee-Oconee", "0804": "Cherokee",
    "0806": "Kisatchie", "0808": "George Washington and Jefferson", "0809": "Ouachita",
    "0810": "Ozark-St. Francis", "0812": "Francis Marion and Sumter", "0816": "El Yunque",
    "0903": "Chippewa", "0904": "Huron-Manistee", "0905": "Mark Twain", "0907": "Ottawa",
    "0908": "Shawnee", "0909": "Superior", "0910": "Hiawatha", "0912": "Hoosier",
    "0913": "Chequamegon-Nicolet", "0914": "Wayne", "0919": "Allegheny",
    "0920": "Green Mountain and Finger Lakes", "0921": "Monongahela", "0922": "White Mountain",
    "1004": "Chugach", "1005": "Tongass",
}  # fmt: skip
UNIT_NAMES = {code: f"{name} National Forest" for code, name in NATIONAL_FORESTS.items()} | {
    "0118": "Dakota Prairie Grasslands",
    "0519": "Lake Tahoe Basin Management Unit",
    "0622": "Columbia River Gorge National Scenic Area",
    "0801": "National Forests in Alabama",
    "0805": "National Forests in Florida",
    "0807": "National Forests in Mississippi",
    "0811": "National Forests in North Carolina",
    "0813": "National Forests in Texas",
    "0860": "Land Between the Lakes National Recreation Area",
    "0915": "Midewin National Tallgrass Prairie",
}


def get_unit_name(organization_code: str) -> str:
    return UNIT_NAMES.get(organization_code[:4], "")
