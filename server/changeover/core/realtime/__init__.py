"""Socket.IO rooms, fed across processes by PostgreSQL NOTIFY."""
