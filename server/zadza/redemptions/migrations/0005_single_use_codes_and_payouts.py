import uuid
from decimal import Decimal

import django.db.models.deletion
import django.db.models.expressions
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0005_restrictions_and_company_details"),
        ("passes", "0004_device_keys_and_reservations"),
        ("redemptions", "0004_list_indexes"),
        ("stations", "0003_allowance_and_deactivation_time"),
    ]

    operations = [
        migrations.CreateModel(
            name="DeviceContact",
            fields=[
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="accounts.session",
                    ),
                ),
                ("contacted_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("previous_contact_at", models.DateTimeField(null=True)),
                ("synced_until", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="FailedLookup",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("prefix", models.CharField(db_index=True, max_length=5)),
                ("is_from_sync", models.BooleanField()),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="PumpCode",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("expires_at", models.DateTimeField()),
                ("pass_code", models.TextField(blank=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="SyncRecord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("payload", models.TextField()),
                ("digest", models.CharField(max_length=32, unique=True)),
                ("error", models.TextField(blank=True)),
                (
                    "received_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                ("reviewed_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.AddField(
            model_name="redemption",
            name="allowance_litres",
            field=models.DecimalField(decimal_places=1, default=Decimal("0"), max_digits=12),
        ),
        migrations.AddField(
            model_name="redemption",
            name="code_key",
            field=models.CharField(blank=True, max_length=32),
        ),
        migrations.AddField(
            model_name="redemption",
            name="corrected_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="redemption",
            name="cost",
            field=models.DecimalField(decimal_places=2, max_digits=12, null=True),
        ),
        migrations.AddField(
            model_name="redemption",
            name="held_litres",
            field=models.DecimalField(decimal_places=1, default=Decimal("0"), max_digits=12),
        ),
        migrations.AddField(
            model_name="redemption",
            name="hold_decision",
            field=models.CharField(
                blank=True, choices=[("paid", "Paid"), ("declined", "Not paid")], max_length=8
            ),
        ),
        migrations.AddField(
            model_name="redemption",
            name="limit_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
        migrations.AddField(
            model_name="redemption",
            name="offline_cap_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
        migrations.AddField(
            model_name="redemption",
            name="pass_label",
            field=models.CharField(blank=True, max_length=30),
        ),
        migrations.AddField(
            model_name="redemption",
            name="payable_litres",
            field=models.DecimalField(decimal_places=1, default=Decimal("0"), max_digits=12),
        ),
        migrations.AddField(
            model_name="redemption",
            name="session_id",
            field=models.UUIDField(null=True),
        ),
        migrations.AlterField(
            model_name="redemption",
            name="conflict_reason",
            field=models.CharField(
                blank=True,
                choices=[
                    ("invalid_item", "The device sent an unreadable record"),
                    ("invalid_token", "The code was not a valid Zadza code"),
                    ("outside_validity", "The code was not valid offline at that time"),
                    ("attendant_removed", "The attendant was not linked to the station"),
                    ("station_inactive", "Zadza had deactivated the station"),
                    ("late_report", "The device had already reported later fills"),
                    ("code_used", "The code had already paid for a fill"),
                    ("code_stale", "The code was more than 10 minutes old"),
                    ("device_signed_out", "The phone that showed the code was signed out"),
                    ("code_replaced", "The owner had replaced the code"),
                    ("owner_suspended", "Zadza had suspended the owner’s account"),
                    ("own_pass", "The pass belongs to the attendant"),
                    ("over_offline_cap", "The fill was over the offline limit"),
                    ("over_limit", "The fill was over the limit of the owner’s code or phone"),
                    ("refused_online", "The pass could not cover a fill that was started online"),
                    ("litres_unavailable", "The pass no longer had the litres"),
                ],
                max_length=20,
            ),
        ),
        migrations.AddIndex(
            model_name="redemption",
            index=models.Index(
                condition=models.Q(("held_litres__gt", 0)),
                fields=["synced_at"],
                name="held_redemptions",
            ),
        ),
        migrations.AddIndex(
            model_name="redemption",
            index=models.Index(
                condition=models.Q(("allowance_litres__gt", 0)),
                fields=["station", "synced_at"],
                name="redemptions_within_allowance",
            ),
        ),
        migrations.AddConstraint(
            model_name="redemption",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "payable_litres__range",
                        (
                            0,
                            django.db.models.expressions.CombinedExpression(
                                models.F("litres"), "-", models.F("held_litres")
                            ),
                        ),
                    )
                ),
                name="payable_litres_are_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="redemption",
            constraint=models.UniqueConstraint(
                condition=models.Q(
                    models.Q(("code_key", ""), _negated=True),
                    models.Q(("status", "reversed"), _negated=True),
                ),
                fields=("code_key",),
                name="code_pays_for_one_redemption",
            ),
        ),
        migrations.AddField(
            model_name="failedlookup",
            name="attendant",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.user"
            ),
        ),
        migrations.AddField(
            model_name="pumpcode",
            name="attendant",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="accounts.user",
            ),
        ),
        migrations.AddField(
            model_name="pumpcode",
            name="station",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="stations.station",
            ),
        ),
        migrations.AddField(
            model_name="syncrecord",
            name="station",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="stations.station",
            ),
        ),
        migrations.AddField(
            model_name="syncrecord",
            name="uploaded_by",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="accounts.user",
            ),
        ),
        migrations.AddIndex(
            model_name="syncrecord",
            index=models.Index(
                condition=models.Q(("error", ""), _negated=True),
                fields=["received_at"],
                name="invalid_sync_records",
            ),
        ),
    ]
