"""Settings, read from the environment. Every default is the production value."""

from pathlib import Path

import django_stubs_ext
import environ

from config.account_settings import *  # noqa: F403
from config.account_settings import ACCOUNT_APPS, API_AUTHENTICATION_CLASSES

# Makes generic classes such as ModelAdmin[Place] subscriptable at runtime.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
DEBUG: bool = env.bool("DEBUG", default=False)
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
STORAGE_DIRECTORY = Path(env.str("STORAGE_DIRECTORY"))

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.gis",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "corsheaders",
    "drf_spectacular",
    "procrastinate.contrib.django",
    "rest_framework",
    "hazards",
    "importers",
    "offline",
    "places",
    "search",
    "tiles",
    *ACCOUNT_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db("DATABASE_URL", engine="django.contrib.gis.db.backends.postgis")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 8},
    # JIT compilation takes longer than the short spatial queries that it would optimize.
    options="-c jit=off -c random_page_cost=1.1",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
# gis.W001 concerns untrusted spatial references on GDAL below 3.9. Request geometry is parsed by
# Shapely and reaches GeoDjango as WKB with a fixed SRID (common.geometry).
SILENCED_SYSTEM_CHECKS = ["gis.W001"]

REQUIRE_HTTPS: bool = env.bool("REQUIRE_HTTPS", default=True)
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health/$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = True
# X-Forwarded-* headers are trusted only when PROXY_COUNT reverse proxies set them.
PROXY_COUNT: int = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
# The API authenticates by bearer token, never by cookie, so any origin may call it.
CORS_ALLOW_ALL_ORIGINS = True
CORS_URLS_REGEX = r"^/(api|map)/"

STATIC_URL = "static/"
STATIC_ROOT = STORAGE_DIRECTORY / "static"
MEDIA_ROOT = STORAGE_DIRECTORY / "media"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedStaticFilesStorage"},
    "tiles": {
        "BACKEND": "tiles.storage.AtomicFileSystemStorage",
        "OPTIONS": {"location": STORAGE_DIRECTORY / "tiles"},
    },
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": API_AUTHENTICATION_CLASSES,
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    # Escaped output can carry a lone surrogate that an error message echoes; UTF-8 cannot.
    "UNICODE_JSON": False,
    "NUM_PROXIES": PROXY_COUNT,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Tarnway API",
    "VERSION": "1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, enums stay inline and equal field names cannot collide.
    "POSTPROCESSING_HOOKS": [],
}

PROCRASTINATE_WORKER_DEFAULTS = {"delete_jobs": "successful"}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
        "text": {"format": "%(levelname)s %(name)s %(message)s"},
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "formatter": env.str("LOG_FORMAT", default="json"),
        }
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "NOTSET"},
        "django.server": {"handlers": [], "level": "NOTSET", "propagate": True},
        # httpx logs each URL at INFO, and a messenger feed URL identifies a user.
        "httpx": {"level": "WARNING"},
        # These list every task at INFO whenever a process starts.
        "procrastinate.blueprints": {"level": "WARNING"},
        "procrastinate.periodic": {"level": "WARNING"},
    },
}

# Any raster that GDAL opens, with elevations in meters.
ELEVATION_SOURCE: str = env.str("ELEVATION_SOURCE", default="")
ELEVATION_SOURCE_NAME: str = env.str("ELEVATION_SOURCE_NAME", default="USGS")
# A PMTiles archive in the OpenMapTiles schema.
BASEMAP_ARCHIVE: str = env.str("BASEMAP_ARCHIVE", default="")
MAP_CREDIT: str = env.str(
    "MAP_CREDIT", default="© OpenMapTiles © OpenStreetMap contributors · USGS · NPS"
)
PICTURE_CREDIT: str = env.str("PICTURE_CREDIT", default="USGS · © OpenStreetMap")
# An MMDB file with flat `country_code`, `latitude` and `longitude` fields.
IP_LOCATION_DATABASE: str = env.str("IP_LOCATION_DATABASE", default="")

USER_AGENT = f"Tarnway/1 (+{PUBLIC_URL})"
NPS_API_KEY: str = env.str("NPS_API_KEY", default="")
OPENSTREETMAP_EXTRACT: str = env.str("OPENSTREETMAP_EXTRACT", default="")
# When set, a request for https://HOST/PATH is sent to UPSTREAM_MIRROR_URL/HOST/PATH.
UPSTREAM_MIRROR_URL: str = env.str("UPSTREAM_MIRROR_URL", default="")
# Replaces the agencies' names on live feeds, for a mirror whose data is not theirs.
FEED_CREDIT: str = env.str("FEED_CREDIT", default="")
