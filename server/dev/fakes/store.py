from app.gateways.stores import ReceiptVerifier


class FakeReceiptVerifier(ReceiptVerifier):
    pass
