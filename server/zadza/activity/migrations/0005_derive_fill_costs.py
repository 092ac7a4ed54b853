from django.db import migrations

# Savings count only the entries that state a cost. A reversed redemption has none.
DERIVE_FILL_COSTS = """
UPDATE activity_activityentry AS entry
SET details = entry.details || jsonb_build_object(
    'cost', redemption.cost::text,
    'pumpValue', round(redemption.litres * redemption.price_per_litre, 2)::text
)
FROM redemptions_redemption AS redemption
WHERE entry.ref_id = redemption.id
    AND entry.type = 'redeem'
    AND NOT entry.details ? 'cost'
    AND redemption.cost IS NOT NULL
    AND redemption.price_per_litre IS NOT NULL
"""


class Migration(migrations.Migration):
    dependencies = [
        ("activity", "0004_recall_type"),
        ("redemptions", "0006_derive_payouts_and_costs"),
    ]

    operations = [migrations.RunSQL(DERIVE_FILL_COSTS, migrations.RunSQL.noop)]
