from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import NullPool, create_engine

from roadstead.config import load_settings
from roadstead.database import exit_on_database_error
from roadstead.models import metadata

engine = create_engine(load_settings().database_url, poolclass=NullPool)

with exit_on_database_error(), engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
