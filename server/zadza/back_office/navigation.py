from typing import Any

from django.contrib.admin.models import LogEntry
from django.urls import reverse

from zadza.audits.models import LedgerAudit
from zadza.back_office.access.roles import VIEW_FINANCES
from zadza.back_office.models import Customer, Operator, StationTerms
from zadza.back_office.presentation import build_list_url
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import Debt, FuelPass
from zadza.profiles.models import ScheduledChange
from zadza.purchases.models import (
    BankDeposit,
    PaymentFee,
    PaymentMethodPause,
    Purchase,
    PurchaseLimit,
)
from zadza.redemptions.models import Redemption, SyncRecord
from zadza.settlements.models import StationStatement
from zadza.stations.models import Price, SalesPause, Station
from zadza.support.models import Case, Payout
from zadza.transfers.models import Transfer

# Each item is a title, a Material Symbols icon and the model whose list it opens.
SECTIONS: dict[str, list[tuple[str, str, Any]]] = {
    "Queues": [
        ("Cases", "support_agent", Case),
        ("Invalid fills", "sync_problem", SyncRecord),
        ("Payouts", "payments", Payout),
    ],
    "Wallets": [
        ("Customers", "person", Customer),
        ("Account changes", "sim_card", ScheduledChange),
        ("Passes", "wallet", FuelPass),
        ("Purchases", "shopping_bag", Purchase),
        ("Bank deposits", "account_balance", BankDeposit),
        ("Fills", "water_drop", Redemption),
        ("Transfers", "send", Transfer),
        ("Debts", "hourglass", Debt),
    ],
    "Network": [
        ("Stations", "local_gas_station", Station),
        ("Station terms", "handshake", StationTerms),
        ("Prices", "sell", Price),
        ("Buying limits", "speed", PurchaseLimit),
        ("Payment fees", "percent", PaymentFee),
        ("Paused grades", "pause_circle", SalesPause),
        ("Paused payments", "credit_card_off", PaymentMethodPause),
    ],
    "Records": [
        ("Statements", "receipt_long", StationStatement),
        ("Ledger", "menu_book", LedgerEntry),
        ("Ledger audits", "fact_check", LedgerAudit),
        ("Operator log", "history", LogEntry),
        ("Operators", "badge", Operator),
    ],
}


def build_navigation(request: Any) -> list[dict[str, Any]]:
    index_url = reverse("admin:index")
    dashboard = {
        "title": "Dashboard",
        "icon": "space_dashboard",
        "link": index_url,
        "active": request.path == index_url,
    }
    report = {"title": "Month end", "icon": "calendar_month", "link": reverse("admin:month_end")}
    overviews = [dashboard, report] if request.user.has_perm(VIEW_FINANCES) else [dashboard]
    sections = [
        {
            "title": section_title,
            "items": [
                {"title": title, "icon": icon, "link": build_list_url(model)}
                for title, icon, model in items
                if request.user.has_perm(f"{model._meta.app_label}.view_{model._meta.model_name}")
            ],
        }
        for section_title, items in SECTIONS.items()
    ]
    return [{"items": overviews}, *sections]
