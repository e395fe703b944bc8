import uuid


def test_zone_page_links_to_app(api_client):
    response = api_client.get("/z/aB3-dE6_gH9jK2mN5p")

    assert 'href="cordon://z/aB3-dE6_gH9jK2mN5p"' in response.text


def test_hazard_page_links_to_app(api_client):
    hazard_id = uuid.uuid4()

    assert f'href="cordon://h/{hazard_id}"' in api_client.get(f"/h/{hazard_id}").text


def test_page_uses_browser_language(api_client):
    response = api_client.get("/z/token", headers={"Accept-Language": "es-MX"})

    assert '<html lang="es">' in response.text


def test_zone_page_rejects_markup_in_token(api_client):
    assert api_client.get('/z/"><b>').status_code == 404
