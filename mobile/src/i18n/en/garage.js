export default {
  title: 'Garage',
  bikeCount_zero: '0 motorcycles',
  bikeCount_one: '{{count}} motorcycle',
  bikeCount_other: '{{count}} motorcycles',
  add: 'Add motorcycle',
  emptyTitle: 'Add your first motorcycle',
  emptyMessage: 'It takes less than a minute.',
  benefits: {
    due: 'Know what is due and when',
    value: 'Follow its FIPE value',
    records: 'Keep invoices and history',
  },
  maintenance: 'Maintenance',
  history: 'Service history',
};
