export default {
  title: 'Garagem',
  bikeCount_zero: '0 motos',
  bikeCount_one: '{{count}} moto',
  bikeCount_other: '{{count}} motos',
  add: 'Adicionar moto',
  emptyTitle: 'Adicione sua primeira moto',
  emptyMessage: 'Leva menos de um minuto.',
  benefits: {
    due: 'Saiba o que vence e quando',
    value: 'Acompanhe o valor na FIPE',
    records: 'Guarde notas e histórico',
  },
  maintenance: 'Manutenção',
  history: 'Histórico de serviços',
};
