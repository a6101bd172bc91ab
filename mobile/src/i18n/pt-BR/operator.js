export default {
  title: 'Painel de operação',
  entryHint: 'Aprovações e moderação',
  awaiting: 'Aguardando decisão',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} itens',
  allClear: 'Tudo em dia',
  approvedCount: 'Parceiros ativos na rede: {{total}}',
  tileLabel_one: '{{title}}, {{count}} pendente',
  tileLabel_other: '{{title}}, {{count}} pendentes',
  tiles: {
    partners: {
      title: 'Parceiros',
      description: 'Aprovar, recusar e suspender',
    },
    clubs: {
      title: 'Clubes',
      description: 'Pedidos de espaço para clubes',
    },
    reports: {
      title: 'Denúncias',
      description: 'Conteúdo marcado pelos pilotos',
    },
    rewards: {
      title: 'Recompensas',
      description: 'Catálogo, custo e estoque',
    },
  },
  search: 'Buscar por nome, cidade ou CNPJ',
  status: 'Situação',
  filters: {
    pending: 'Em análise',
    approved: 'Aprovados',
    suspended: 'Suspensos',
    rejected: 'Recusados',
  },
  empty: {
    pending: 'Nenhum cadastro em análise',
    approved: 'Nenhum parceiro aprovado',
    suspended: 'Nenhum parceiro suspenso',
    rejected: 'Nenhum cadastro recusado',
  },
  emptyMessage: 'Puxe a lista para atualizar ou escolha outra situação.',
  sameCnpj_one: 'Outro parceiro já usa este CNPJ.',
  sameCnpj_other: 'Outros {{count}} parceiros já usam este CNPJ.',
  reason: 'Motivo',
  reasonHint: 'O parceiro lê este texto.',
  approvalMessage: 'O parceiro entra no mapa e a equipe ganha acesso ao painel.',
  decisions: {
    approved: {
      action: 'Aprovar',
      title: 'Aprovar {{name}}?',
      done: 'Parceiro aprovado',
    },
    reinstated: {
      action: 'Reativar',
      title: 'Reativar {{name}}?',
      done: 'Parceiro reativado',
    },
    rejected: {
      action: 'Recusar',
      title: 'Recusar cadastro',
      consequence: 'O responsável pode corrigir os dados e enviar de novo.',
      done: 'Cadastro recusado',
    },
    suspended: {
      action: 'Suspender',
      title: 'Suspender parceiro',
      consequence:
        'O parceiro sai do mapa, a equipe perde o painel e os agendamentos em aberto são cancelados.',
      done: 'Parceiro suspenso',
    },
  },
  errors: {
    partner_status_conflict: 'A situação deste parceiro mudou. Confira antes de decidir.',
  },
};
