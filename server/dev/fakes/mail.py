from app.gateways.mail import Mailer


class PrintingMailer(Mailer):
    pass
