import dataclasses


def replace_dependencies(app, **replacements):
    """The `app` fixture restores the fakes after the test."""
    dependencies = app.extensions["dependencies"]
    app.extensions["dependencies"] = dataclasses.replace(dependencies, **replacements)
