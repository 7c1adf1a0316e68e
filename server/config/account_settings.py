"""Settings for sign-in, email and the apps that store users' data."""

import environ

env = environ.Env()

ACCOUNT_APPS = ["knox", "accounts"]
AUTH_USER_MODEL = "accounts.User"
API_AUTHENTICATION_CLASSES = ["knox.auth.TokenAuthentication"]

# Defines EMAIL_HOST, EMAIL_PORT and the other SMTP settings.
vars().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")
