"""Connections to MySQL."""

from pymysql.constants import CR, ER
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session, sessionmaker

# Below the app's 15 s request timeout, so that a blocked write is answered with a 503.
LOCK_WAIT_TIMEOUT_SECONDS = 5
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
POOL_RECYCLE_SECONDS = 1800

TRANSIENT_ERROR_CODES = {
    ER.CON_COUNT_ERROR,
    ER.TOO_MANY_USER_CONNECTIONS,
    ER.USER_LIMIT_REACHED,
    ER.SERVER_SHUTDOWN,
    ER.QUERY_INTERRUPTED,
    ER.ERROR_DURING_COMMIT,
    ER.LOCK_WAIT_TIMEOUT,
    ER.LOCK_DEADLOCK,
    # The server is read-only, as during a failover.
    ER.OPTION_PREVENTS_STATEMENT,
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_GONE_ERROR,
    CR.CR_SERVER_LOST,
}


def create_database_engine(database_url: str, pool_size: int = 10, timeout_seconds: int | None = None) -> Engine:
    """After `timeout_seconds` of silence, either end closes a connection. Migrations and other commands have no limit.

    A machine that loses power or its network closes no socket. Without the limit, a server thread would wait for such
    a database indefinitely, and MySQL would keep such a server's store locks for 8 hours.
    """
    session_variables = f"innodb_lock_wait_timeout = {LOCK_WAIT_TIMEOUT_SECONDS}"
    if timeout_seconds:
        session_variables += f", wait_timeout = {timeout_seconds}"
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # After taking the store lock, a transaction must read what the previous lock holder committed.
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_recycle=POOL_RECYCLE_SECONDS,
        pool_pre_ping=True,
        # Closing a session or a connection already rolls back its open transaction, so this would be a second ROLLBACK.
        pool_reset_on_return=None,
        # Parameters include phone numbers, which must not reach a logged exception.
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": timeout_seconds,
            "write_timeout": timeout_seconds,
            "init_command": f"SET SESSION {session_variables}",
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


def is_transient_error(error: DBAPIError) -> bool:
    """PyMySQL also raises `OperationalError` for a violated check or an unknown column, which no retry resolves."""
    error_code = error.orig.args[0] if error.orig and error.orig.args else None
    return error.connection_invalidated or error_code in TRANSIENT_ERROR_CODES
