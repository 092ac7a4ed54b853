"""A manager's open screens refetch when someone else changes the station or its staff."""

from unittest.mock import Mock

import pytest

from tests.factories import UserFactory
from zadza.stations import manager_events
from zadza.stations.attendants import create_invite, link_attendant, remove_attendant
from zadza.stations.stock import update_stock


@pytest.fixture
def invite(station):
    return create_invite(station)


@pytest.fixture
def publish_event(manager, invite, monkeypatch):
    """Records the events that follow the creation of the other fixtures."""
    mock = Mock()
    monkeypatch.setattr(manager_events, "publish_event", mock)
    return mock


def test_new_invite_notifies_the_manager(manager, station, publish_event):
    create_invite(station)

    publish_event.assert_called_once_with(manager.id, "manager")


def test_used_invite_notifies_the_manager(manager, invite, publish_event):
    link_attendant(user_id=UserFactory().id, invite_code=invite.code)

    publish_event.assert_called_once_with(manager.id, "manager")


def test_cancelled_invite_notifies_the_manager(call_station, manager, invite, publish_event):
    call_station("delete", f"invites/{invite.id}")

    publish_event.assert_called_once_with(manager.id, "manager")


def test_removed_attendant_notifies_the_manager(manager, attendant, publish_event):
    remove_attendant(attendant.id)

    publish_event.assert_called_once_with(manager.id, "manager")


def test_changed_stock_notifies_the_manager(manager, station, publish_event):
    update_stock(station_id=station.id, grade="diesel", in_stock=False)

    publish_event.assert_called_once_with(manager.id, "manager")


def test_changed_hours_notify_the_manager(call_station, manager, publish_event):
    call_station("put", "hours", {"opensAt": "06:00", "closesAt": "20:00"})

    publish_event.assert_called_once_with(manager.id, "manager")
