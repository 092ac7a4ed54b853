from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("passes", "0004_device_keys_and_reservations")]

    operations = [migrations.RenameField("debt", "redemption_id", "reference_id")]
