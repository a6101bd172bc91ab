"""The texts that carry a verification code."""

from app.schemas.account import Language
from app.services.verification_codes import CODE_LIFETIME, CodePurpose

LIFETIME_MINUTES = CODE_LIFETIME.seconds // 60

ACTIONS: dict[Language, dict[CodePurpose, str]] = {
    "pt-BR": {
        CodePurpose.SIGN_IN: "entrar",
        CodePurpose.PASSWORD_RESET: "criar uma nova senha",
        CodePurpose.CONTACT_CHANGE: "confirmar este contato",
        CodePurpose.IDENTITY_CHECK: "alterar ou excluir sua conta",
    },
    "en": {
        CodePurpose.SIGN_IN: "sign in",
        CodePurpose.PASSWORD_RESET: "set a new password",
        CodePurpose.CONTACT_CHANGE: "confirm this contact",
        CodePurpose.IDENTITY_CHECK: "change or delete your account",
    },
}
# Unaccented, to fit the 7-bit alphabet of a single SMS.
SMS_TEXTS: dict[Language, str] = {
    "pt-BR": "Guidao: use o codigo {code} para {action}. Vale por {minutes} min. Nao compartilhe.",
    "en": "Guidao: use code {code} to {action}. Valid for {minutes} min. Do not share it.",
}
MAIL_SUBJECTS: dict[Language, str] = {"pt-BR": "Seu código do Guidão", "en": "Your Guidão code"}
MAIL_BODIES: dict[Language, str] = {
    "pt-BR": (
        "Use este código no Guidão para {action}:\n\n{code}\n\n"
        "Ele vale por {minutes} minutos. Não compartilhe com ninguém.\n"
        "Se você não pediu o código, pode ignorar este e-mail.\n"
    ),
    "en": (
        "Use this code in Guidão to {action}:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    ),
}
PHONE_REMOVAL_NOTICES: dict[Language, str] = {
    "pt-BR": (
        "\nPor segurança, ao criar a nova senha, o celular será removido da conta. "
        "Você pode adicioná-lo de novo em Ajustes.\n"
    ),
    "en": (
        "\nFor your security, setting the new password removes the mobile number from the account. "
        "You can add it again in Settings.\n"
    ),
}


def build_sms_text(purpose: CodePurpose, code: str, language: Language) -> str:
    action = ACTIONS[language][purpose]
    return SMS_TEXTS[language].format(code=code, action=action, minutes=LIFETIME_MINUTES)


def build_mail(purpose: CodePurpose, code: str, language: Language) -> tuple[str, str]:
    """Return (subject, body)."""
    action = ACTIONS[language][purpose]
    body = MAIL_BODIES[language].format(code=code, action=action, minutes=LIFETIME_MINUTES)
    return MAIL_SUBJECTS[language], body
