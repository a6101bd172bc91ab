export default {
  title: 'FIPE table',
  perYear: '{{percent}} a year',
  projection: 'Estimate in 12 months',
  paid: 'You paid',
  inOneYear: '+12 mo',
  notEnoughHistory: 'Not enough history',
  notEnoughHistoryMessage: 'The chart and the estimate appear once there are 3 monthly values.',
  chartDescription:
    'Chart of {{count}} values, from {{firstValue}} in {{firstMonth}} to {{lastValue}} in {{lastMonth}}',
  linkTitle: 'What is your bike worth?',
  linkMessage: 'Choose the model in the FIPE table to follow its value.',
  errors: {
    fipe_unavailable: 'The FIPE table did not respond. Try again or type the bike’s details.',
    fipe_not_listed: 'This model is not in the FIPE table. Type the bike’s details.',
    fipe_vehicle_unknown: 'Choose the model in the FIPE table again.',
  },
};
