from contextlib import ExitStack

import pytest

from cordon_dev.deployment.api_client import ApiClient
from cordon_dev.deployment.harness import run_deployment
from cordon_dev.deployment.socket_servers import serve_in_thread
from cordon_dev.deployment.stores import build_proxied_redis_url, create_redis_proxy

LOG_TAIL_LENGTH = 6000


@pytest.fixture(scope="session")
def redis_proxy():
    with serve_in_thread(create_redis_proxy()) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def shared_deployment(redis_proxy):
    with run_deployment({"REDIS_URL": build_proxied_redis_url(redis_proxy)}) as deployment:
        yield deployment


@pytest.fixture
def deployment(shared_deployment):
    yield shared_deployment
    # pytest shows this output only for a failed test.
    for name in shared_deployment.processes:
        print(f"--- {name}\n{shared_deployment.read_log(name)[-LOG_TAIL_LENGTH:]}")


@pytest.fixture
def site(deployment):
    return deployment.create_site()


@pytest.fixture
def create_client(deployment, site):
    """Return a function that connects one of the site's users to one server process."""
    with ExitStack() as stack:

        def create(user_key, server_index=0):
            access_token = site["users"][user_key]["accessToken"]
            client = ApiClient(deployment.server_urls[server_index], access_token)
            return stack.enter_context(client)

        yield create
