import io

from django.core.management import call_command


def test_models_have_no_unwritten_migration(db):
    output = io.StringIO()

    call_command("makemigrations", "--dry-run", stdout=output)

    assert output.getvalue() == "No changes detected\n"


def test_health_check_reports_database(client, db):
    assert client.get("/health/").json() == {"database": "ok"}
