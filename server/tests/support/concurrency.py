from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from changeover.core.database import db


def run_concurrently(app, functions):
    """Call each function at once, each with its own database session, and return the results."""
    db.session.commit()
    barrier = Barrier(len(functions))

    def call_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_function, functions))
    db.session.expire_all()
    return results
