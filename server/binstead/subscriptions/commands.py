import click
from flask.cli import with_appcontext

from binstead.subscriptions import service


@click.command("refresh-subscriptions")
@with_appcontext
def refresh_subscriptions() -> None:
    """Fetch renewals and refunds from the stores. Run it every five minutes."""
    summary = service.refresh_due_subscriptions()
    click.echo(f"Subscriptions updated: {summary.updated_count}, failed: {summary.failed_count}")
    if summary.failed_count:
        raise SystemExit(1)
