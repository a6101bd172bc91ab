{% extends "base.html" %}
{% block title %}Aviso de privacidade{% endblock %}
{% block content %}
<p>{{ entity_name }} é o controlador dos dados pessoais tratados no aplicativo, nos termos da LGPD (Lei 13.709/2018). Não vendemos seus dados nem exibimos anúncios.</p>

<h2>O que guardamos e por quê</h2>
<p>Para prestar o serviço que você contratou:</p>
<ul>
  <li><strong>Conta:</strong> nome, cidade, e-mail ou celular e um resumo criptográfico da senha.</li>
  <li><strong>Garagem:</strong> motos, placas, quilometragem, manutenções, fotos e documentos. Removemos os metadados das fotos.</li>
  <li><strong>Atividade:</strong> agendamentos, avaliações, pontos, recompensas, motoclubes, publicações e avisos.</li>
  <li><strong>Localização:</strong> só com a sua permissão e com o aplicativo aberto. Guardamos apenas os locais dos check-ins e das viagens que você salva.</li>
  <li><strong>Assinatura:</strong> o identificador e a situação da compra. Não recebemos dados de cartão.</li>
  <li><strong>Parceiros:</strong> CNPJ, endereço e telefone do estabelecimento.</li>
</ul>
<p>Por legítimo interesse na segurança do serviço, guardamos denúncias, decisões de moderação, contadores temporários de tentativas de acesso e relatórios de falhas sem dados pessoais.</p>

<h2>Quem vê seus dados</h2>
<ul>
  <li><strong>Oficinas:</strong> seu nome, moto e placa quando você agenda; também seu nível e assinatura quando você mostra o QR.</li>
  <li><strong>Outros usuários:</strong> seu nome nas avaliações e nos motoclubes, e o que você publica neles. Seus check-ins e viagens são privados.</li>
  <li><strong>Fornecedores:</strong> hospedagem, envio de SMS e e-mail, mapas, relatórios de falhas (Sentry) e as lojas da Apple e do Google. Alguns tratam dados fora do Brasil.</li>
  <li><strong>Rotas, tabela FIPE e sugestões por IA:</strong> recebem os pontos da rota ou os dados da moto, sem identificar você.</li>
</ul>

<h2>Por quanto tempo</h2>
<p>Enquanto a conta existir. Ao excluí-la, seu perfil some na hora, os dados são apagados em até 7 dias e as cópias de segurança expiram em até 30. As oficinas mantêm os serviços feitos e as notas, sem identificar você.</p>

<h2>Seus direitos</h2>
<p>Em Ajustes, você corrige seu perfil, exporta uma cópia dos seus dados e exclui a conta. Também dá para <a href="deletion?language={{ language }}">excluir a conta sem o aplicativo</a>. As permissões podem ser retiradas nos ajustes do celular. Você pode se opor a um tratamento e reclamar à ANPD.</p>
{% if contact_email %}<p>Fale com o encarregado de dados: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>{% endif %}
{% endblock %}
