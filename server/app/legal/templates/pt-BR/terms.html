{% extends "base.html" %}
{% block title %}Termos de uso{% endblock %}
{% block content %}
<p>O aplicativo é oferecido por {{ entity_name }}. Ao criar uma conta, você aceita estes termos e declara ter 18 anos ou mais.</p>

<h2>Sua conta</h2>
<p>A conta e o QR são pessoais. Informe dados verdadeiros e não compartilhe sua senha nem seus códigos. Você pode excluir a conta quando quiser.</p>

<h2>Estimativas</h2>
<p>A nota de saúde, a projeção de valor, as rotas e as sugestões por IA são estimativas. Elas não substituem o manual da moto, um mecânico nem a sinalização da via. Não use o aplicativo enquanto pilota.</p>

<h2>Oficinas e agendamentos</h2>
<p>Os parceiros são independentes e respondem pelos serviços, preços e benefícios que anunciam. O pagamento é feito na oficina. Você pode cancelar pelo aplicativo até 2 horas antes do horário.</p>

<h2>Pontos e assinatura</h2>
<p>Pontos não valem dinheiro e não podem ser transferidos. As recompensas dependem de estoque. A assinatura é cobrada, renovada e cancelada na App Store ou no Google Play, e vale até o fim do período pago. Excluir a conta não cancela a assinatura.</p>

<h2>O que você publica</h2>
<p>O conteúdo continua seu; você nos autoriza a guardá-lo e exibi-lo no aplicativo. Não toleramos assédio, ódio, conteúdo sexual ou ilegal, spam, fraude nem incentivo a rachas. Você pode denunciar conteúdo e bloquear usuários. Podemos ocultar conteúdo e suspender contas que violem estes termos.</p>

<h2>Lei aplicável</h2>
<p>Vale a lei brasileira, e nada aqui limita seus direitos pelo Código de Defesa do Consumidor. O <a href="privacy?language={{ language }}">aviso de privacidade</a> explica como tratamos seus dados.</p>
{% if contact_email %}<p>Contato: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>{% endif %}
{% endblock %}
