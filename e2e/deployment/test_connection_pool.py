DEFAULT_POOL_SIZE = 8


def test_streamed_exports_return_their_connections(create_client):
    ehs = create_client("ehs")

    statuses = {ehs.get("/exports/hazards.csv").status_code for _ in range(4 * DEFAULT_POOL_SIZE)}

    assert statuses == {200}
