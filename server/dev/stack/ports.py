import errno
import socket

from dev.settings import LOOPBACK_HOST
from dev.stack.errors import StackError
from dev.stack.options import StackOptions


def check_ports(options: StackOptions) -> None:
    settings = options.settings
    check_port("the API", str(settings.host), settings.api_port)
    check_port("the dev services", str(settings.host), settings.services_port)
    check_port("the SMTP server", LOOPBACK_HOST, settings.smtp_port)
    if options.has_metro:
        check_port("Metro", str(settings.host), settings.metro_port)
    if options.has_preview:
        check_port("the preview", LOOPBACK_HOST, settings.preview_port)


def check_port(service_name: str, host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        if error.errno == errno.EADDRNOTAVAIL:
            raise StackError(
                f"DEV_HOST={host} is not an address of this machine. "
                "Set it to the machine's LAN address, or unset it."
            ) from error
        raise StackError(
            f"Port {port}, for {service_name}, is in use. Stop the process that "
            f"`lsof -i :{port}` shows, or move every port with DEV_PORT_OFFSET."
        ) from error


def is_port_open(host: str, port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((host, port)) == 0
