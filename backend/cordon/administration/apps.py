from django.apps import AppConfig


class AdministrationConfig(AppConfig):
    name = "cordon.administration"
