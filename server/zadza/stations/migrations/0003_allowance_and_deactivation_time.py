from decimal import Decimal

import django.core.validators
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("stations", "0002_brand_phone_and_change_time"),
    ]

    operations = [
        migrations.AddField(
            model_name="station",
            name="deactivated_at",
            field=models.DateTimeField(editable=False, null=True),
        ),
        migrations.AddField(
            model_name="station",
            name="weekly_allowance_litres",
            field=models.DecimalField(
                decimal_places=1,
                default=Decimal("120"),
                help_text="Offline litres a week that are paid before Zadza has recovered them.",
                max_digits=9,
                validators=[django.core.validators.MinValueValidator(0)],
            ),
        ),
    ]
