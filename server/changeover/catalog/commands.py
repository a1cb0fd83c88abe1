from flask.cli import AppGroup

cli = AppGroup("catalog", help="Load the shipped sources and topics.")
