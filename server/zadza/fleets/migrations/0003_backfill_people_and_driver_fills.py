from django.db import migrations

INSERT_DRIVER_FILLS = """
INSERT INTO fleets_driverfill (redemption_id, recipient_id, driver_name, plate)
SELECT redemption.id, recipient.id, recipient.name, assignment.plate
FROM redemptions_redemption redemption
JOIN fleets_assignment assignment USING (fuel_pass_id)
JOIN fleets_recipient recipient ON recipient.id = assignment.recipient_id
WHERE assignment.ended_at IS NULL OR redemption.redeemed_at < assignment.ended_at
"""

MARK_DRIVERS = """
UPDATE fleets_recipient SET is_driver = true
WHERE plate <> '' OR id IN (SELECT recipient_id FROM fleets_assignment)
"""

COPY_LAST_SENDS = """
UPDATE fleets_recipient recipient
SET last_grade = send.grade,
    last_litres = send.litres,
    last_sent_at = send.created_at,
    delivery_method = CASE send.kind WHEN 'gift' THEN 'app' ELSE 'code' END
FROM (
    SELECT DISTINCT ON (recipient_id)
        recipient_id, batch.kind, batch.grade, batch.created_at, SUM(portion.litres) AS litres
    FROM (
        SELECT recipient_id, batch_id, litres FROM fleets_assignment
        UNION ALL
        SELECT gift.recipient_id, gift.batch_id, transfer.litres
        FROM fleets_gift gift JOIN transfers_transfer transfer ON transfer.id = gift.transfer_id
    ) portion
    JOIN fleets_batch batch ON batch.id = portion.batch_id
    GROUP BY recipient_id, batch.id
    ORDER BY recipient_id, batch.created_at DESC
) send
WHERE send.recipient_id = recipient.id
"""


class Migration(migrations.Migration):
    dependencies = [("fleets", "0002_people_limits_and_driver_fills")]

    operations = [
        migrations.RunSQL(statement, migrations.RunSQL.noop)
        for statement in [INSERT_DRIVER_FILLS, MARK_DRIVERS, COPY_LAST_SENDS]
    ]
