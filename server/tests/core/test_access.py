from changeover.core.access import get_access_level


def test_every_route_declares_access_level(app):
    undeclared_endpoints = [
        endpoint for endpoint, view in app.view_functions.items() if get_access_level(view) is None
    ]

    assert undeclared_endpoints == []
