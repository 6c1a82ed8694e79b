from dataclasses import replace
from datetime import datetime
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from kaizhang.mail.mailer import SmtpMailer
from kaizhang.reports.jobs import send_report_emails
from tests.support.api_client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.orders import create_sale
from tests.support.server_process import find_free_port


class Inbox:
    def __init__(self):
        self.reply = "250 OK"
        self.messages = []

    async def receive_message(self, _server, _session, envelope):
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def mailer(inbox):
    server = Controller(
        SimpleNamespace(handle_DATA=inbox.receive_message),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
    )
    server.start()
    yield SmtpMailer("127.0.0.1", server.port, "none", "reports@example.com")
    server.stop()


@pytest.fixture
def find_messages(owner, inbox, clock):
    """Subscribes the owner, sells 12.50 and moves to the next morning. Other tests' stores get mail too."""
    address = f"{owner.staff['phone']}@example.com"
    owner.patch("/stores/current", {"reportEmail": address})
    create_sale(owner, 1250, paid={"cash": 1250})
    clock.set_time(datetime.fromisoformat("2027-01-11T07:00:00+08:00"))
    return lambda: [message for message in inbox.messages if message["To"] == address]


def test_email_reports_yesterday(runtime, find_messages):
    send_report_emails(runtime)

    [message] = find_messages()
    assert message["Subject"] == "果然鲜 1月10日营业日报"
    assert "营业额：12.50 元" in message.get_content()


def test_nothing_is_sent_before_seven(runtime, find_messages, clock):
    clock.set_time(datetime.fromisoformat("2027-01-11T06:59:00+08:00"))

    send_report_emails(runtime)

    assert find_messages() == []


def test_concurrent_jobs_send_one_email(runtime, find_messages):
    run_concurrently([lambda: send_report_emails(runtime)] * 4)

    assert len(find_messages()) == 1


def test_refused_email_is_sent_by_the_next_run(runtime, find_messages, inbox):
    inbox.reply = "451 Try again later"
    send_report_emails(runtime)
    inbox.reply = "250 OK"

    send_report_emails(runtime)

    assert len(find_messages()) == 1


def test_line_break_in_the_store_name_adds_no_header(owner, runtime, find_messages):
    owner.patch("/stores/current", {"name": "小店\r\nCc: other@example.com"})

    send_report_emails(runtime)

    assert find_messages()[0]["Cc"] is None


def test_email_cannot_be_enabled_on_a_server_without_smtp(owner, runtime):
    runtime.services = replace(runtime.services, mailer=None)

    response = owner.request("PATCH", "/stores/current", {"reportEmail": "owner@example.com"})

    assert get_error(response) == (409, "mail_not_configured")
