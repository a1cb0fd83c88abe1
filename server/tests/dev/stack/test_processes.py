import psutil
import pytest

from dev.stack.errors import StackError
from dev.stack.processes import Command, Supervisor


@pytest.fixture
def supervisor():
    supervisor = Supervisor()
    yield supervisor
    supervisor.stop_processes()


def test_exited_child_is_reported(supervisor, tmp_path):
    supervisor.start_process(Command("metro", ["sh", "-c", "exit 3"], tmp_path, {}))

    with pytest.raises(StackError, match="metro exited with exit_code=3"):
        supervisor.monitor_processes()


def test_stop_ends_grandchild_that_ignores_sigterm(supervisor, tmp_path):
    script = "trap '' TERM; sleep 600 & echo $! > pid.tmp; mv pid.tmp pid; wait"
    supervisor.start_process(Command("metro", ["sh", "-c", script], tmp_path, {}))
    supervisor.wait_until((tmp_path / "pid").exists, "the grandchild")
    grandchild_pid = int((tmp_path / "pid").read_text())

    supervisor.stop_processes()

    statuses = {item.pid: item.info["status"] for item in psutil.process_iter(["status"])}
    assert statuses.get(grandchild_pid) in (None, psutil.STATUS_ZOMBIE)
