export default {
  title: 'Operator console',
  entryHint: 'Approvals and moderation',
  awaiting: 'Awaiting a decision',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  allClear: 'All clear',
  approvedCount: 'Active partners in the network: {{total}}',
  tileLabel_one: '{{title}}, {{count}} pending',
  tileLabel_other: '{{title}}, {{count}} pending',
  tiles: {
    partners: {
      title: 'Partners',
      description: 'Approve, reject and suspend',
    },
    clubs: {
      title: 'Clubs',
      description: 'Requests for a club space',
    },
    reports: {
      title: 'Reports',
      description: 'Content flagged by riders',
    },
    rewards: {
      title: 'Rewards',
      description: 'Catalogue, cost and stock',
    },
  },
  search: 'Search by name, city or CNPJ',
  status: 'Status',
  filters: {
    pending: 'In review',
    approved: 'Approved',
    suspended: 'Suspended',
    rejected: 'Rejected',
  },
  empty: {
    pending: 'No applications in review',
    approved: 'No approved partners',
    suspended: 'No suspended partners',
    rejected: 'No rejected applications',
  },
  emptyMessage: 'Pull to refresh, or choose another status.',
  sameCnpj_one: 'Another partner already uses this CNPJ.',
  sameCnpj_other: '{{count}} other partners already use this CNPJ.',
  reason: 'Reason',
  reasonHint: 'The partner reads this text.',
  approvalMessage: 'The partner goes on the map and its staff get the console.',
  decisions: {
    approved: {
      action: 'Approve',
      title: 'Approve {{name}}?',
      done: 'Partner approved',
    },
    reinstated: {
      action: 'Reinstate',
      title: 'Reinstate {{name}}?',
      done: 'Partner reinstated',
    },
    rejected: {
      action: 'Reject',
      title: 'Reject application',
      consequence: 'The owner can correct the details and apply again.',
      done: 'Application rejected',
    },
    suspended: {
      action: 'Suspend',
      title: 'Suspend partner',
      consequence:
        'The partner leaves the map, its staff lose the console and open bookings are canceled.',
      done: 'Partner suspended',
    },
  },
  errors: {
    partner_status_conflict: 'This partner’s status has changed. Check it before deciding.',
  },
};
