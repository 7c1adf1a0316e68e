from django.apps import AppConfig

from accounts.link_pages import install_token_redaction


class AccountsConfig(AppConfig):
    name = "accounts"

    def ready(self) -> None:
        install_token_redaction()
