from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0002_list_indexes"),
    ]

    operations = [
        migrations.AlterField(
            model_name="ledgerentry",
            name="kind",
            field=models.CharField(
                choices=[
                    ("sale", "Sale"),
                    ("redemption", "Redemption"),
                    ("reversal", "Reversal"),
                    ("split", "Split"),
                    ("merge", "Merge"),
                    ("transfer", "Transfer"),
                    ("expiry", "Expiry"),
                    ("refund", "Refund"),
                    ("fraction_return", "Fraction Return"),
                    ("debt_recovery", "Debt Recovery"),
                    ("debt_payment", "Debt Payment"),
                    ("debt_write_off", "Debt Write Off"),
                    ("credit_reservation", "Credit Reservation"),
                    ("credit_release", "Credit Release"),
                    ("late_payment", "Late Payment"),
                    ("credit_forfeit", "Credit Forfeit"),
                    ("bank_deposit", "Bank Deposit"),
                    ("chargeback", "Chargeback"),
                    ("transfer_return", "Transfer Return"),
                    ("payout", "Payout"),
                    ("payout_release", "Payout Release"),
                ],
                max_length=20,
            ),
        ),
    ]
