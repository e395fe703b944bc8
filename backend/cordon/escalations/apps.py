from django.apps import AppConfig


class EscalationsConfig(AppConfig):
    name = "cordon.escalations"
