import json

import pytest

from kaizhang.auth.errors import SmsUnavailableError
from kaizhang.auth.sms_gateway import WebhookSmsGateway, decode_webhook_secret, sign_webhook
from tests.support.webhook_receiver import run_webhook_receiver

# The test vector of the Standard Webhooks specification.
KEY = decode_webhook_secret("whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw")


def test_signature_matches_the_standard_webhooks_vector():
    signature = sign_webhook(KEY, "msg_p5jXN8AQM9LWM0D4loKWxJek", 1614265330, '{"test": 2432232314}')

    assert signature == "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE="


def test_receiver_gets_the_phone_and_code(clock):
    with run_webhook_receiver() as (url, requests):
        WebhookSmsGateway(url, KEY, clock).send_code("13800138000", "481902", 300)

    assert requests[0][1] == {
        "phone": "13800138000",
        "code": "481902",
        "purpose": "verification",
        "lifetimeSeconds": 300,
    }


def test_signature_covers_the_posted_id_timestamp_and_body(clock):
    with run_webhook_receiver() as (url, requests):
        WebhookSmsGateway(url, KEY, clock).send_code("13800138000", "481902", 300)

    headers, body = requests[0]
    expected = sign_webhook(KEY, headers["webhook-id"], headers["webhook-timestamp"], json.dumps(body))
    assert headers["webhook-signature"] == expected


@pytest.mark.parametrize("status", [302, 400, 500])
def test_reply_other_than_2xx_is_a_failure(clock, status):
    with run_webhook_receiver(status) as (url, _), pytest.raises(SmsUnavailableError):
        WebhookSmsGateway(url, KEY, clock).send_code("13800138000", "481902", 300)
