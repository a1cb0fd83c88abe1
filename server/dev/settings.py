"""Development settings, and the addresses and paths that follow from them."""

from ipaddress import IPv4Address
from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parents[1]
ROOT_DIRECTORY = SERVER_DIRECTORY.parent
LOOPBACK_HOST = "127.0.0.1"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_", env_ignore_empty=True)

    port_offset: int = Field(default=0, ge=0, le=57_000)
    # Also the name of a directory that `--reset` deletes.
    database_name: str = Field(default="changeover_dev", pattern=r"^[A-Za-z0-9_-]{1,63}$")
    host: IPv4Address = IPv4Address(LOOPBACK_HOST)

    @property
    def api_port(self) -> int:
        return 8000 + self.port_offset

    @property
    def services_port(self) -> int:
        return 8001 + self.port_offset

    @property
    def smtp_port(self) -> int:
        return 8025 + self.port_offset

    @property
    def metro_port(self) -> int:
        return 8081 + self.port_offset

    @property
    def preview_port(self) -> int:
        return 5173 + self.port_offset

    @property
    def api_url(self) -> str:
        return f"http://{self.host}:{self.api_port}"

    @property
    def services_url(self) -> str:
        return f"http://{self.host}:{self.services_port}"

    @property
    def preview_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.preview_port}"

    @property
    def state_directory(self) -> Path:
        return ROOT_DIRECTORY / ".state" / self.database_name
