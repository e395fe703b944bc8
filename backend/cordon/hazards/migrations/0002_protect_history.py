from django.db import migrations

PROTECT_HISTORY = """
    CREATE FUNCTION hazards_refuse_operation() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        RAISE integrity_constraint_violation
            USING MESSAGE = TG_OP || ' is not allowed on ' || TG_TABLE_NAME;
    END $$;
    CREATE TRIGGER event_append_only BEFORE UPDATE OR DELETE ON hazards_event
        FOR EACH ROW EXECUTE FUNCTION hazards_refuse_operation();
    CREATE TRIGGER hazard_never_deleted BEFORE DELETE ON hazards_hazard
        FOR EACH ROW EXECUTE FUNCTION hazards_refuse_operation();
"""


class Migration(migrations.Migration):
    dependencies = [("hazards", "0001_initial")]

    operations = [
        migrations.RunSQL([PROTECT_HISTORY], "DROP FUNCTION hazards_refuse_operation CASCADE")
    ]
