from app.settings import Settings


class Mailer:
    pass


class SmtpMailer(Mailer):
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
