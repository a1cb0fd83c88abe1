import pytest

from changeover.ingest.text.cleaning import MAX_EXCERPT_LENGTH, MAX_TITLE_LENGTH, clean_entry_text

TITLE = "Rain delays the final"
SENTENCE = "Play resumes on Monday."


def clean_title(title):
    return clean_entry_text(title, "", "Baseline Tennis", "Latest | Court News").title


def clean_excerpt(summary):
    return clean_entry_text(TITLE, summary, "Baseline Tennis").excerpt


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("<b>Rain</b> delays\n the&nbsp;final", TITLE),
        ("&lt;em&gt;Rain&lt;/em&gt; delays the final", TITLE),
        ("<![CDATA[Rain delays the final]]>", TITLE),
        ("Rain\x00 delays\u200b the \x1bfinal", TITLE),
        ("Rome&amp;#8217;s Q&amp;A", "Rome’s Q&A"),
        ("Fans <3 Rome & Paris", "Fans <3 Rome & Paris"),
    ],
)
def test_title_becomes_plain_text(title, expected):
    assert clean_title(title) == expected


@pytest.mark.parametrize(
    "suffix",
    [" | Baseline Tennis", " - Baseline Sport", " – baseline.com", " | Latest | Court News"],
)
def test_publisher_suffix_is_removed(suffix):
    assert clean_title(TITLE + suffix) == TITLE


@pytest.mark.parametrize("suffix", [" – as it happened", " | Rome 2027"])
def test_other_suffix_is_kept(suffix):
    assert clean_title(TITLE + suffix) == TITLE + suffix


def test_title_without_spaces_is_truncated():
    assert len(clean_title("x" * 5_000)) == MAX_TITLE_LENGTH


@pytest.mark.parametrize(
    "footer",
    [
        f'<p>The post <a href="/a">{TITLE}</a> appeared first on <a href="/">Baseline</a>.</p>',
        f" The post {TITLE} first appeared on Baseline .",
        " The post Rain del",
        ' <a href="/a">Continue reading...</a>',
        " [Read more]",
        " Read the full story on Baseline.",
        " This article originally appeared on Baseline.",
        " Subscribe to our channel! Tickets: https://tickets.example",
        " #tennis #rome",
        " View this post on Instagram A post shared by Rome (@rome)",
    ],
)
def test_footer_is_removed(footer):
    assert clean_excerpt(SENTENCE + footer) == SENTENCE


def test_truncation_marker_becomes_an_ellipsis():
    assert clean_excerpt("Play resumes on [&#8230;] The post Ra") == "Play resumes on…"


@pytest.mark.parametrize(
    "credit",
    [
        "Photo credit: Ann Lee/@AnnLeePhoto ",
        "Photo credit: Ann Lee/Getty Images ",
        "Photo credit: Harbour Open Facebook ",
        "Photo credit: USTA ",
        "Photo by Ann Lee. ",
        "Photo credit: Ann Lee/USTA By Tom Hill ",
        "By Tom Hill @tomhill ",
        "By Tom Hill | Monday, January 4, 2027",
        "<p>Photo: Ann Marie Lee</p>",
        "<figure><img src='a.jpg'><figcaption>Mia Roth serves</figcaption></figure>",
        "<p class='wp-caption-text'>Mia Roth serves</p>",
        "<script>track('a')</script><style>p {}</style>",
    ],
)
def test_leading_credit_or_caption_is_removed(credit):
    assert clean_excerpt(credit + SENTENCE) == SENTENCE


@pytest.mark.parametrize(
    "caption",
    [
        "Photo credit: Ann Lee",
        "Jan 9, 2027; Perth, Australia; Mia Roth serves. Mandatory Cre…",
        "Mia Roth in action during her first match REUTERS/Ann Lee",
        "Mia Roth celebrates. (Photo by Ann Lee/Getty Images)",
        "Mia Roth serves in Perth. | Source: Baseline.example - Tom Hill",
    ],
)
def test_summary_that_is_only_a_caption_gives_no_excerpt(caption):
    assert clean_excerpt(caption) == ""


@pytest.mark.parametrize(
    "summary",
    [
        "By Grand Slam standards, it was short.",
        "By Mia Roth’s Wimbledon standards, it was short.",
        "The post of captain is vacant.",
        "She wants to read more books on tour.",
        "A photo finish decided the race to Turin.",
        "She is now #1",
    ],
)
def test_prose_that_resembles_boilerplate_is_kept(summary):
    assert clean_excerpt(summary) == summary


def test_list_items_become_sentences():
    summary = f"<ul><li>Roof stays open</li><li>Fans wait</li></ul><p>{SENTENCE}</p>"

    assert clean_excerpt(summary) == f"Roof stays open. Fans wait. {SENTENCE}"


def test_summary_that_repeats_the_title_gives_no_excerpt():
    assert clean_excerpt(TITLE) == ""


def test_article_body_is_truncated_at_a_word():
    excerpt = clean_excerpt("<p>forehand backhand</p>" * 5_000)

    assert len(excerpt) <= MAX_EXCERPT_LENGTH
    assert excerpt.endswith("hand…")
