from flask.cli import AppGroup

cli = AppGroup("sources", help="Manage news and video sources.")
