from apiflask import APIBlueprint
from flask import Response, render_template

from changeover.core.access import AccessLevel, require_access
from changeover.core.config import get_settings

PAGE_HEADERS = {
    "Cache-Control": "public, max-age=3600",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}

blueprint = APIBlueprint("pages", __name__, enable_openapi=False, template_folder="templates")


@blueprint.get("/<any(privacy, rules, contact, 'account-deletion'):page_name>")
@require_access(AccessLevel.PUBLIC)
def render_page(page_name: str) -> Response:
    contact_email = get_settings().contact_email
    html = render_template(f"{page_name}.html", page_name=page_name, contact_email=contact_email)
    return Response(html, headers=PAGE_HEADERS)
