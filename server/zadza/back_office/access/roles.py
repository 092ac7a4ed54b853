"""An operator's groups name their roles. An administrator is a superuser, and has every role."""

SUPPORT = "Support"
FINANCE = "Finance"
ADMINISTRATOR = "Administrator"

VIEW_FINANCES = "back_office.view_finances"

_SHARED_PERMISSIONS = {
    "back_office.view_customer",
    "ledger.view_ledgerentry",
    "passes.view_debt",
    "passes.view_fuelpass",
    "purchases.view_bankdeposit",
    "purchases.view_paymentmethodpause",
    "purchases.view_purchase",
    "purchases.view_purchaselimit",
    "redemptions.view_redemption",
    "redemptions.view_syncrecord",
    "stations.view_price",
    "stations.view_salespause",
    "stations.view_station",
    "support.change_case",
    "support.view_case",
    "support.view_payout",
    "transfers.view_transfer",
}

ROLE_PERMISSIONS = {
    SUPPORT: _SHARED_PERMISSIONS
    | {
        "back_office.suspend_customer",
        "passes.refund_fuelpass",
        "profiles.add_scheduledchange",
        "profiles.view_scheduledchange",
        "redemptions.reverse_redemption",
        "stations.add_station",
        "stations.change_station",
        "stations.manage_attendants",
        "transfers.return_transfer",
    },
    FINANCE: _SHARED_PERMISSIONS
    | {
        "admin.view_logentry",
        "audits.view_ledgeraudit",
        "back_office.change_stationterms",
        VIEW_FINANCES,
        "back_office.view_stationterms",
        "passes.write_off_debt",
        "purchases.add_bankdeposit",
        "purchases.add_paymentfee",
        "purchases.add_paymentmethodpause",
        "purchases.add_purchaselimit",
        "purchases.change_paymentfee",
        "purchases.change_purchaselimit",
        "purchases.charge_back_purchase",
        "purchases.delete_paymentmethodpause",
        "purchases.delete_purchaselimit",
        "purchases.review_purchase",
        "purchases.view_paymentfee",
        "redemptions.resolve_redemption",
        "settlements.settle_stationstatement",
        "settlements.view_statementline",
        "settlements.view_stationstatement",
        "stations.add_price",
        "stations.add_salespause",
        "stations.change_price",
        "stations.delete_price",
        "stations.delete_salespause",
        "support.change_payout",
    },
}
