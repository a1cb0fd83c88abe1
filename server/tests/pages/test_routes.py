import re

import pytest

PAGE_TITLES = {
    "privacy": "Privacy policy",
    "rules": "Community rules",
    "contact": "Contact us",
    "account-deletion": "Delete your account",
}


@pytest.mark.parametrize(("page_name", "title"), PAGE_TITLES.items())
def test_page_is_public_html(client, page_name, title):
    response = client.get(f"/{page_name}")

    assert response.mimetype == "text/html"
    assert f"<h1>{title}</h1>" in response.text


@pytest.mark.parametrize("page_name", PAGE_TITLES)
def test_page_links_to_other_pages_and_contact_email(client, page_name):
    links = re.findall(r'href="(.*?)"', client.get(f"/{page_name}").text)

    assert set(links) == {*PAGE_TITLES, "mailto:support@example.com"}
