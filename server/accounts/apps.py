from django.apps import AppConfig

from accounts.log_redaction import install_token_redaction


class AccountsConfig(AppConfig):
    name = "accounts"

    def ready(self) -> None:
        install_token_redaction()
