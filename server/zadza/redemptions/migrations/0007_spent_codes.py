from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0005_restrictions_and_company_details"),
        ("passes", "0006_code_prefix_index"),
        ("redemptions", "0006_derive_payouts_and_costs"),
        ("stations", "0004_station_terms"),
    ]

    operations = [
        migrations.RemoveField(
            model_name="failedlookup",
            name="attendant",
        ),
        migrations.RemoveConstraint(
            model_name="redemption",
            name="code_pays_for_one_redemption",
        ),
        migrations.RemoveIndex(
            model_name="redemption",
            name="unannounced_redemptions",
        ),
        migrations.RemoveField(
            model_name="redemption",
            name="is_announced",
        ),
        migrations.AddField(
            model_name="redemption",
            name="is_code_spent",
            field=models.BooleanField(default=False),
        ),
        migrations.AddIndex(
            model_name="redemption",
            index=models.Index(fields=["station", "redeemed_at"], name="redemptions_by_fill_time"),
        ),
        migrations.AddConstraint(
            model_name="redemption",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_code_spent", True)),
                fields=("code_key",),
                name="code_pays_for_one_redemption",
            ),
        ),
        migrations.DeleteModel(
            name="FailedLookup",
        ),
    ]
