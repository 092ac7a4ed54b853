import socket
from datetime import timedelta

import pytest
from celery import Celery, Task

from dev.fake_services.wallets import Outcome
from tests.helpers import (
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    transactional,
)
from tests.purchases.drivers import build_order
from zadza.common.redis_client import get_circuit_breaker, get_redis_client
from zadza.purchases.reconciliation.checks import LOST_TASK_DELAY

pytestmark = transactional


@pytest.fixture
def closed_redis_url():
    """A loopback port that is reserved but not listening, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}/0"


@pytest.fixture(autouse=True)
def _disconnect_redis(settings, monkeypatch, closed_redis_url):
    """Points the rate limits, the channel layer and the job broker at the closed port."""
    settings.REDIS_URL = closed_redis_url
    layer = settings.CHANNEL_LAYERS["default"]
    host = {**layer["CONFIG"]["hosts"][0], "address": closed_redis_url}
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [host]}}}

    # The test settings run jobs eagerly, which would never reach a broker.
    celery_app = Celery(set_as_current=False)
    celery_app.conf.update(
        broker_url=closed_redis_url,
        broker_transport_options=settings.CELERY_BROKER_TRANSPORT_OPTIONS,
        task_publish_retry=settings.CELERY_TASK_PUBLISH_RETRY,
    )
    monkeypatch.setattr(
        Task,
        "apply_async",
        lambda task, args, **options: celery_app.send_task(task.name, args, **options),
    )
    get_redis_client.cache_clear()
    yield
    get_redis_client.cache_clear()


def test_redemption_succeeds(fuel_pass, attendant):
    response = post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert response.status_code == 201
    assert reload_instance(fuel_pass).remaining_litres == 12
    assert get_circuit_breaker().is_open


def test_wallet_purchase_succeeds(buyer):
    purchase = buyer.place_order()
    # With no job to send the charge, the app's poll sends it.
    buyer.time_machine.shift(LOST_TASK_DELAY + timedelta(seconds=1))
    buyer.fetch_purchase(purchase)
    buyer.get_charge(purchase).settle(Outcome.APPROVED)
    buyer.time_machine.shift(timedelta(seconds=30))

    assert buyer.fetch_purchase(purchase)["status"] == "paid"
    assert get_circuit_breaker().is_open


def test_payment_limit_holds(buyer):
    for _ in range(30):
        buyer.place_order()

    assert get_error(buyer.post("/purchases", build_order())) == (429, "payment_limit")
