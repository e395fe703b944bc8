from django.db import migrations

CREATE_TRIGGER = """
    CREATE TRIGGER audit_entry_append_only BEFORE UPDATE OR DELETE ON administration_auditentry
        FOR EACH ROW EXECUTE FUNCTION hazards_refuse_operation();
"""
DROP_TRIGGER = "DROP TRIGGER audit_entry_append_only ON administration_auditentry"


class Migration(migrations.Migration):
    dependencies = [("administration", "0001_initial"), ("hazards", "0002_protect_history")]

    operations = [migrations.RunSQL([CREATE_TRIGGER], DROP_TRIGGER)]
