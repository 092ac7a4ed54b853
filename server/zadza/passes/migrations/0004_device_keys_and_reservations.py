import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0005_restrictions_and_company_details"),
        ("passes", "0003_revocation_short_code"),
        ("stations", "0003_allowance_and_deactivation_time"),
    ]

    operations = [
        migrations.CreateModel(
            name="RevocationListEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("fingerprint", models.CharField(blank=True, max_length=6)),
                ("owner_hash", models.CharField(blank=True, max_length=16)),
                (
                    "revoked_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
            ],
            options={
                "verbose_name_plural": "revocation list entries",
            },
        ),
        migrations.AddField(
            model_name="fuelpass",
            name="changed_at",
            field=models.DateTimeField(auto_now=True),
        ),
        migrations.AddField(
            model_name="fuelpass",
            name="label",
            field=models.CharField(blank=True, max_length=30),
        ),
        migrations.AddField(
            model_name="fuelpass",
            name="last_code_minute",
            field=models.PositiveIntegerField(default=0),
        ),
        migrations.AddField(
            model_name="fuelpass",
            name="static_code_until",
            field=models.DateTimeField(null=True),
        ),
        migrations.CreateModel(
            name="DeviceKey",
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
                ("public_key", models.BinaryField(unique=True)),
                ("revoked_at", models.DateTimeField(null=True)),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.user",
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="device_keys",
                        to="accounts.session",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Reservation",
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
                ("redemption_id", models.UUIDField(null=True)),
                ("expires_at", models.DateTimeField()),
                ("text_hash", models.CharField(max_length=32)),
                ("code_version", models.PositiveIntegerField()),
                ("code_key", models.CharField(blank=True, max_length=32)),
                ("shown_at", models.DateTimeField(null=True)),
                ("limit_litres", models.DecimalField(decimal_places=1, max_digits=12, null=True)),
                ("minute", models.PositiveIntegerField(null=True)),
                ("session_id", models.UUIDField(null=True)),
                (
                    "attendant",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.user",
                    ),
                ),
                (
                    "fuel_pass",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="passes.fuelpass",
                    ),
                ),
                (
                    "station",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="stations.station",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="fuelpass",
            name="reservation",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.DO_NOTHING,
                related_name="+",
                to="passes.reservation",
            ),
        ),
        migrations.AddIndex(
            model_name="fuelpass",
            index=models.Index(
                condition=models.Q(("reservation__isnull", False)),
                fields=["reservation"],
                name="reserved_passes",
            ),
        ),
    ]
