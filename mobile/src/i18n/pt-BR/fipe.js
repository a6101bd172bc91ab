export default {
  title: 'Tabela FIPE',
  perYear: '{{percent}} ao ano',
  projection: 'Estimativa em 12 meses',
  paid: 'Você pagou',
  inOneYear: '+12 m',
  notEnoughHistory: 'Histórico insuficiente',
  notEnoughHistoryMessage: 'O gráfico e a estimativa aparecem a partir de 3 meses de cotação.',
  chartDescription:
    'Gráfico com {{count}} cotações, de {{firstValue}} em {{firstMonth}} a {{lastValue}} em {{lastMonth}}',
  linkTitle: 'Quanto vale a sua moto?',
  linkMessage: 'Escolha o modelo na tabela FIPE para acompanhar o valor.',
  errors: {
    fipe_unavailable: 'A tabela FIPE não respondeu. Tente de novo ou digite os dados da moto.',
    fipe_not_listed: 'Este modelo não está na tabela FIPE. Digite os dados da moto.',
    fipe_vehicle_unknown: 'Escolha o modelo na tabela FIPE de novo.',
  },
};
