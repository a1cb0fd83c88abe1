"""Recognizes photo captions, photo credits and bylines.

They name people whom the article is not about, so they would assign wrong topics.
"""

import re

NAME_WORD = r"[A-ZÀ-Þ][\w'’-]*"
CREDIT_LABEL = (
    r"(?i:(?:(?:main|featured) )?(?:photo(?:graph)?|image|picture)s?"
    r"(?: credits?:?| by\b| courtesy(?: of)?:?|:)|(?:mandatory )?credit:|©)"
)
# The last word of an agency or platform name.
AGENCY_SUFFIX = r"(?:Commons|Facebook|Hall of Fame|Images|Instagram|Press|Sports|Twitter)\b"
SOCIAL_HANDLE = r"(?:[\w/]+: )?@\w+"
BYLINE_DATE = r"(?:\w+day, )?[A-Z][a-z]+ \d{1,2}, \d{4}"

# WordPress joins a credit and the first sentence with only a space, so the end of the credit
# is inferred from its form. The first alternative that matches applies.
CREDIT_FORMS = (
    rf"(?:@?{NAME_WORD}[ /.,]*+){{1,6}}+$",  # Nothing but names follows the label.
    rf"(?:{NAME_WORD}[ /.]){{1,5}}{AGENCY_SUFFIX}",  # Ann Lee/Getty Images
    r"(?:[^\s/]+ ){0,3}[^\s/]+(?: ?/ ?[^\s/]+)+(?: for \w+)?(?: Open\b)?",  # Ann Lee/USTA
    rf"{NAME_WORD}(?: {NAME_WORD}){{0,3}}\.",  # Ann Lee.
    r"[A-Z]{3,}\b",  # USTA
    rf"{NAME_WORD} {NAME_WORD}",  # Ann Lee
    r"\S+",
)
LEADING_CREDIT = rf"{CREDIT_LABEL} ?(?:{'|'.join(CREDIT_FORMS)})\.?"
# The lookahead keeps a sentence such as "By Grand Slam standards, it was short".
BYLINE = (
    rf"(?i:by) {NAME_WORD} {NAME_WORD}(?<!['’]s)"
    rf"(?:(?: ?(?:\| )?(?:{SOCIAL_HANDLE}|{BYLINE_DATE}))+|(?= [A-Z“\"|–—-]|$))"
)
LEADING_CREDITS_PATTERN = re.compile(rf"^(?:(?:{LEADING_CREDIT}|{BYLINE}) ?)+")
PARENTHESIZED_CREDIT_PATTERN = re.compile(
    rf" ?\((?:{CREDIT_LABEL}|AP Photo|[^()]{{0,60}}Getty Images)[^()]{{0,80}}\)"
)

CAPTION_MARKERS = (
    r"^[A-Z][a-z]{2,8}\.? \d{1,2}, \d{4}; ",  # An agency dateline: "Jan 9, 2027; Perth".
    r"\(not pictured\)",
    r"\| Source: ",
    r"Mandatory Credit",
    r"(?:REUTERS/|AP Photo/|Photo(?:graph)?(?: [Cc]redit:| by|:) )[^.]{0,80}\.?$",
    r"(?:/|\(|via |^)(?:Getty|Imagn) Images\)?\.?$",
)
CAPTION_PATTERNS = [re.compile(marker) for marker in CAPTION_MARKERS]


def remove_credits(paragraph: str) -> str:
    """Return `paragraph` without its credits, or an empty string if it is a photo caption."""
    text = LEADING_CREDITS_PATTERN.sub("", paragraph)
    if any(pattern.search(text) for pattern in CAPTION_PATTERNS):
        return ""
    return PARENTHESIZED_CREDIT_PATTERN.sub("", text)
