{% extends "deletion_form.html" %}
{% set text = {
  "title": "Excluir sua conta",
  "introduction": "Exclua sua conta aqui ou no aplicativo, em Passaporte › Ajustes › Excluir minha conta. Não dá para desfazer.",
  "done": "Sua conta foi excluída.",
  "consequences": [
    "Na hora: seu perfil, publicações e comentários somem, e os agendamentos em aberto são cancelados.",
    "Em até 7 dias: motos, manutenções, fotos, check-ins, viagens e pontos são apagados. As cópias de segurança expiram em até 30 dias.",
    "As oficinas mantêm os serviços feitos e as notas, sem identificar você.",
    "A assinatura precisa ser cancelada na App Store ou no Google Play.",
  ],
  "password_heading": "Conta com e-mail e senha",
  "password": "Senha",
  "phone_heading": "Conta só com celular",
  "phone": "Celular com DDD",
  "send_code": "Enviar código por SMS",
  "code_sent": "Enviamos um código por SMS para",
  "code": "Código de 6 dígitos",
  "restart": "Voltar ao início",
  "delete": "Excluir minha conta",
  "contact": "Precisa de ajuda? Escreva para",
} %}
{% set errors = {
  "invalid_request": "Confira o que você digitou.",
  "invalid_credentials": "E-mail ou senha incorretos.",
  "verification_code_wrong": "Código incorreto.",
  "verification_code_expired": "Este código não vale mais. Volte ao início e peça outro.",
  "not_found": "Não existe conta com este celular.",
  "password_required": "Esta conta tem senha. Volte ao início e use seu e-mail e senha.",
  "too_many_attempts": "Muitas tentativas. Aguarde e tente de novo.",
  "daily_code_limit": "Muitos códigos hoje. Tente de novo amanhã.",
  "other": "Não deu para concluir agora. Tente de novo em instantes.",
} %}
