from flask.cli import AppGroup

cli = AppGroup("scores", help="Import and correct scores, and manage operator tokens.")
