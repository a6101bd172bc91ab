from passlib.context import CryptContext

from app.threads import run_in_cpu_thread

# The argon2id parameters of the OWASP Password Storage Cheat Sheet.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__time_cost=2, argon2__parallelism=1
)


async def hash_password(password: str) -> str:
    return str(await run_in_cpu_thread(_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equal time when password_hash is None, so that timing does not reveal an account."""
    return bool(await run_in_cpu_thread(_context.verify, password, password_hash))
