export default {
  oldestFirst: 'Mais antigos primeiro',
  report: {
    action: 'Denunciar',
    title: 'Qual é o problema?',
    message:
      'A equipe do Guidão analisa cada denúncia. Quem publicou não fica sabendo quem denunciou.',
    sent: 'Denúncia enviada. Valeu por avisar.',
  },
  reasons: {
    spam: 'Spam ou golpe',
    harassment: 'Ofensa ou assédio',
    inappropriate: 'Conteúdo impróprio',
    dangerous: 'Atividade perigosa ou ilegal',
    other: 'Outro motivo',
  },
  block: {
    action: 'Bloquear {{name}}',
    title: 'Bloquear {{name}}?',
    message:
      'Vocês deixam de ver o que o outro publica, comenta e avalia. A pessoa não é avisada, e você pode desfazer nos ajustes.',
    confirm: 'Bloquear',
    done: 'Você bloqueou {{name}}',
    listTitle: 'Pessoas bloqueadas',
    emptyTitle: 'Ninguém bloqueado',
    emptyMessage:
      'Para bloquear alguém, abra o menu de uma publicação ou de um comentário da pessoa.',
    undo: 'Desbloquear',
    undoNamed: 'Desbloquear {{name}}',
    undone: 'Você desbloqueou {{name}}',
  },
  decision: {
    approve: 'Aprovar',
    approveNamed: 'Aprovar {{name}}',
    reject: 'Recusar',
    rejectNamed: 'Recusar {{name}}',
  },
  requests: {
    title: 'Pedidos de clube',
    requestedBy: 'Pedido de {{name}} · {{age}}',
    emptyTitle: 'Nenhum pedido na fila',
    emptyMessage: 'Os novos pedidos de espaço para clube aparecem aqui.',
    approved: '{{clubName}} está no ar',
    reject: 'Recusar pedido',
    rejected: 'Pedido recusado',
    reason: 'Motivo',
    reasonHint: 'Quem pediu lê este texto e pode corrigir e reenviar.',
  },
  queue: {
    title: 'Denúncias',
    reportCount_one: '{{count}} denúncia',
    reportCount_other: '{{count}} denúncias',
    emptyTitle: 'Nenhuma denúncia em aberto',
    emptyMessage: 'Publicações, comentários, avaliações e clubes denunciados aparecem aqui.',
  },
  targets: {
    post: 'Publicação de {{name}}',
    comment: 'Comentário de {{name}}',
    review: 'Avaliação de {{name}}',
    club: 'Clube de {{name}}',
  },
  actions: {
    dismiss: {
      label: 'Manter',
      title: 'Manter o conteúdo?',
      message: 'Ele continua visível, e as denúncias são arquivadas.',
      done: 'Denúncia arquivada',
    },
    hide: {
      label: 'Ocultar',
      title: 'Ocultar o conteúdo?',
      message: 'Ele some para todos, e quem publicou recebe um aviso. Não dá para desfazer.',
      done: 'Conteúdo ocultado',
    },
    suspend: {
      label: 'Ocultar e suspender a conta',
      title: 'Suspender {{name}}?',
      message:
        'A pessoa perde o acesso, tudo o que ela publicou some e seus clubes passam para outro membro. Não dá para desfazer.',
      done: 'Conta suspensa',
    },
  },
  rules: {
    title: 'Regras da comunidade',
    respect: {
      title: 'Respeite quem roda com você',
      text: 'Nada de ofensa, ameaça, assédio ou preconceito.',
    },
    safety: {
      title: 'Não incentive o risco',
      text: 'Rachas, manobras em via pública e peças sem procedência ficam de fora.',
    },
    content: {
      title: 'Pense em quem vai ver',
      text: 'Sem nudez, cenas de violência ou dados pessoais de outras pessoas.',
    },
    spam: {
      title: 'Sem spam nem golpe',
      text: 'Não publique propaganda repetida, correntes ou avaliações falsas.',
    },
    enforcement:
      'Viu algo errado? Use Denunciar, no menu do conteúdo. O que quebra as regras é ocultado, e a conta pode ser suspensa.',
  },
  notifications: {
    club_post_hidden: {
      title: 'Publicação ocultada',
      body: 'Uma publicação sua quebrou as regras da comunidade.',
    },
    club_comment_hidden: {
      title: 'Comentário ocultado',
      body: 'Um comentário seu quebrou as regras da comunidade.',
    },
    club_review_hidden: {
      title: 'Avaliação ocultada',
      body: 'Uma avaliação sua quebrou as regras da comunidade.',
    },
    club_club_hidden: {
      title: 'Clube ocultado',
      body: 'Um clube que você administra quebrou as regras da comunidade.',
    },
  },
  errors: {
    report_own_content: 'Este conteúdo é seu, então não dá para denunciar.',
    report_decided: 'Esta denúncia já foi decidida.',
    report_author_is_operator: 'Uma conta de operador não pode ser suspensa.',
  },
};
