from dev.fakes.outbox import record_message


class PrintingMailer:
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        record_message("E-mail", recipient, f"{subject}\n{body}")
