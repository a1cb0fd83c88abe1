import functools

from changeover.catalog.records import read_topics
from changeover.topics.matching.matcher import annotate_article
from changeover.topics.matching.phrases import PhraseIndex


@functools.cache
def get_catalog_index():
    return PhraseIndex(read_topics())


def annotate_with_catalog(title, excerpt=""):
    return annotate_article(title, excerpt, get_catalog_index())
