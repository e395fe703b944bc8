from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "cordon.accounts"

    def ready(self) -> None:
        # drf-spectacular registers an extension when its module is imported.
        from cordon.accounts import openapi  # noqa: F401
