from app.resources import Resources


async def seed_data(resources: Resources) -> None:
    pass
