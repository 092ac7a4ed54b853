from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("purchases", "0005_backfill_received_at"),
    ]

    operations = [
        migrations.AddField(
            model_name="purchase",
            name="is_wallet_removed",
            field=models.BooleanField(db_default=False),
        ),
    ]
