from django.conf import settings


def build_zone_url(qr_token: str) -> str:
    return f"{settings.PUBLIC_URL}/z/{qr_token}"
