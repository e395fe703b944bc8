from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("hazards", "0002_protect_history"),
        ("locations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="hazard",
            name="hazard_plant_reported",
        ),
        migrations.RemoveIndex(
            model_name="hazard",
            name="hazard_plant_closed",
        ),
        migrations.RemoveIndex(
            model_name="hazard",
            name="hazard_plant_close_due",
        ),
        migrations.RemoveIndex(
            model_name="hazard",
            name="hazard_plant_ack_due",
        ),
        migrations.RemoveIndex(
            model_name="hazard",
            name="hazard_plant_open",
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                fields=["plant", "reported_at"],
                include=("zone", "recurring", "status", "category", "risk"),
                name="hazard_plant_reported",
            ),
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(("closed_at__isnull", False)),
                fields=["plant", "closed_at"],
                include=("reported_at", "category", "control_type"),
                name="hazard_plant_closed",
            ),
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(("status", "Invalid"), _negated=True),
                fields=["plant", "close_due_at"],
                include=("closed_at", "category"),
                name="hazard_plant_close_due",
            ),
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(("status", "Invalid"), _negated=True),
                fields=["plant", "ack_due_at"],
                include=("acknowledged_at", "category"),
                name="hazard_plant_ack_due",
            ),
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(
                    (
                        "status__in",
                        ("Reported", "Assigned", "Acknowledged", "PendingValidation", "Returned"),
                    )
                ),
                fields=["plant", "reported_at"],
                include=("ack_due_at", "close_due_at", "acknowledged_at", "category", "risk"),
                name="hazard_plant_open",
            ),
        ),
        # The planner reads newest first for a common word and uses hazard_search for a rare one.
        # With the default sample it takes an unknown word for common, and reads the whole table.
        migrations.RunSQL(
            "ALTER TABLE hazards_hazard ALTER search_vector SET STATISTICS 1000",
            reverse_sql="ALTER TABLE hazards_hazard ALTER search_vector SET STATISTICS -1",
        ),
    ]
