import csv
from pathlib import Path

COUNTRY_CODES_PATH = Path(__file__).parent / "data" / "country_codes.csv"


def read_country_codes() -> dict[str, str]:
    with COUNTRY_CODES_PATH.open(encoding="utf-8", newline="") as file:
        return {row["ioc"]: row["iso"] for row in csv.DictReader(file)}


ISO_CODES_BY_IOC_CODE = read_country_codes()


def convert_ioc_code(ioc_code: str) -> str | None:
    """Return the ISO 3166-1 alpha-2 code ("GER" becomes "DE"), or None for an unknown code."""
    return ISO_CODES_BY_IOC_CODE.get(ioc_code.upper())
