from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("purchases", "0006_purchase_is_wallet_removed"),
    ]

    operations = [
        migrations.AddField(
            model_name="purchase",
            name="incorrect_otp_hash",
            field=models.CharField(blank=True, db_default="", max_length=64),
        ),
    ]
