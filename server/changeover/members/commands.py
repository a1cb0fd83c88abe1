from flask.cli import AppGroup

cli = AppGroup("members", help="Manage members.")
