from flask.cli import AppGroup

cli = AppGroup("ingest", help="Poll sources and prune articles.")
