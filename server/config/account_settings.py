"""Settings for sign-in, email and the apps that store users' data."""

from datetime import timedelta

import environ

env = environ.Env()

ACCOUNT_APPS = [
    "knox",
    "accounts",
    "bookmarks",
    "live_shares",
    "photos",
    "quotas",
    "reviews",
    "sync",
    "user_maps",
    "watches",
]
AUTH_USER_MODEL = "accounts.User"
API_AUTHENTICATION_CLASSES = ["accounts.authentication.BearerTokenAuthentication"]
REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    # A session outlasts the months between two hiking seasons.
    "TOKEN_TTL": timedelta(days=365),
    "AUTO_REFRESH": True,
    "MIN_REFRESH_INTERVAL": 24 * 60 * 60,
}
SIGN_IN_CODES_PER_IP_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_IP_PER_HOUR", default=30)

# Defines EMAIL_HOST, EMAIL_PORT and the other SMTP settings.
vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 8
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

# A key of watches.providers.PROVIDERS. Empty turns live availability and watches off.
AVAILABILITY_PROVIDER: str = env.str("AVAILABILITY_PROVIDER", default="")
AVAILABILITY_SOURCE_NAME: str = env.str("AVAILABILITY_SOURCE_NAME", default="Recreation.gov")
# Polling and page views each have this quota, so that page views cannot starve watches.
AVAILABILITY_REQUESTS_PER_MINUTE: int = env.int("AVAILABILITY_REQUESTS_PER_MINUTE", default=20)
