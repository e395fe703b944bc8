import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

COPY_ESCALATIONS_SQL = """
    INSERT INTO hazards_escalation (hazard_id, user_id, plant_id)
    SELECT hazard_id, user_id, plant_id
    FROM hazards_hazard_escalated_to JOIN hazards_hazard ON hazards_hazard.id = hazard_id;
    SET CONSTRAINTS ALL IMMEDIATE;
"""
RESTORE_ESCALATIONS_SQL = """
    INSERT INTO hazards_hazard_escalated_to (hazard_id, user_id)
    SELECT hazard_id, user_id FROM hazards_escalation;
    SET CONSTRAINTS ALL IMMEDIATE;
"""


class Migration(migrations.Migration):
    dependencies = [
        ("hazards", "0003_tune_read_indexes"),
        ("locations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Escalation",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(("closed_at__isnull", False)),
                fields=["closed_at"],
                name="hazard_closed",
            ),
        ),
        migrations.AddIndex(
            model_name="hazard",
            index=models.Index(
                condition=models.Q(("rejected_at__isnull", False)),
                fields=["rejected_at"],
                name="hazard_rejected",
            ),
        ),
        migrations.AddField(
            model_name="escalation",
            name="hazard",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="escalations",
                to="hazards.hazard",
            ),
        ),
        migrations.AddField(
            model_name="escalation",
            name="plant",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="locations.plant",
            ),
        ),
        migrations.AddField(
            model_name="escalation",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddIndex(
            model_name="escalation",
            index=models.Index(
                fields=["user", "plant"], include=("hazard",), name="escalation_user_plant"
            ),
        ),
        migrations.AddConstraint(
            model_name="escalation",
            constraint=models.UniqueConstraint(
                models.F("hazard"), models.F("user"), name="escalation_unique"
            ),
        ),
        migrations.RunSQL(COPY_ESCALATIONS_SQL, RESTORE_ESCALATIONS_SQL),
        migrations.RemoveField(
            model_name="hazard",
            name="escalated_to",
        ),
    ]
