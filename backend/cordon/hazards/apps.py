from django.apps import AppConfig


class HazardsConfig(AppConfig):
    name = "cordon.hazards"
