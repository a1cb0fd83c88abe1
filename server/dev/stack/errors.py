class StackError(Exception):
    """A failure whose message names its fix. It is printed without a traceback."""
