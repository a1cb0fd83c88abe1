import math
from typing import NamedTuple


class TermVector(NamedTuple):
    weights: dict[str, float]
    norm: float


def build_vector(weights: dict[str, float]) -> TermVector:
    return TermVector(weights, math.hypot(*weights.values()))


def compute_cosine(first: TermVector, second: TermVector) -> float:
    dot_product = 0.0
    for term in first.weights.keys() & second.weights.keys():
        dot_product += first.weights[term] * second.weights[term]
    return dot_product / (first.norm * second.norm) if dot_product else 0
