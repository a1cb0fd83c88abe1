"""The one write path that the operator API, the import and corrections share."""
