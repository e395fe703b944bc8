def test_response_forbids_storing(client):
    assert client.get("/me")["Cache-Control"] == "no-store"
