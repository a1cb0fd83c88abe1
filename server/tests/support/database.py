from sqlalchemy import text

from changeover.core.database import Base, db


def delete_all_rows():
    db.session.rollback()
    tables = reversed(Base.metadata.sorted_tables)
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    db.session.commit()
    db.session.expunge_all()
