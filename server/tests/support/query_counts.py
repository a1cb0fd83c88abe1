from sqlalchemy import event

from changeover.core.database import db


def count_queries(function):
    """Call `function` and return the number of SQL statements that it executed."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
