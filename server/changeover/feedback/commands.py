from flask.cli import AppGroup

cli = AppGroup("feedback", help="Read user feedback.")
