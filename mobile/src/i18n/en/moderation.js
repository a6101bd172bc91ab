export default {
  oldestFirst: 'Oldest first',
  report: {
    action: 'Report',
    title: 'What is the problem?',
    message: 'The Guidão team reviews every report. The author is not told who sent it.',
    sent: 'Report sent. Thanks for telling us.',
  },
  reasons: {
    spam: 'Spam or scam',
    harassment: 'Abuse or harassment',
    inappropriate: 'Inappropriate content',
    dangerous: 'Dangerous or illegal activity',
    other: 'Something else',
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You stop seeing each other’s posts, comments and reviews. They are not notified, and you can undo this in Settings.',
    confirm: 'Block',
    done: 'You blocked {{name}}',
    listTitle: 'Blocked people',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'To block someone, open the menu of one of their posts or comments.',
    undo: 'Unblock',
    undoNamed: 'Unblock {{name}}',
    undone: 'You unblocked {{name}}',
  },
  decision: {
    approve: 'Approve',
    approveNamed: 'Approve {{name}}',
    reject: 'Reject',
    rejectNamed: 'Reject {{name}}',
  },
  requests: {
    title: 'Club requests',
    requestedBy: 'Requested by {{name}} · {{age}}',
    emptyTitle: 'No requests in the queue',
    emptyMessage: 'New requests for a club space appear here.',
    approved: '{{clubName}} is live',
    reject: 'Reject request',
    rejected: 'Request rejected',
    reason: 'Reason',
    reasonHint: 'The rider reads this text, and can edit and resend the request.',
  },
  queue: {
    title: 'Reports',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    emptyTitle: 'No open reports',
    emptyMessage: 'Reported posts, comments, reviews and clubs appear here.',
  },
  targets: {
    post: 'Post by {{name}}',
    comment: 'Comment by {{name}}',
    review: 'Review by {{name}}',
    club: 'Club of {{name}}',
  },
  actions: {
    dismiss: {
      label: 'Keep',
      title: 'Keep the content?',
      message: 'It stays visible, and its reports are closed.',
      done: 'Report closed',
    },
    hide: {
      label: 'Hide',
      title: 'Hide the content?',
      message: 'It disappears for everyone, and its author is notified. This cannot be undone.',
      done: 'Content hidden',
    },
    suspend: {
      label: 'Hide and suspend the account',
      title: 'Suspend {{name}}?',
      message:
        'They lose access, everything that they posted disappears, and their clubs pass to another member. This cannot be undone.',
      done: 'Account suspended',
    },
  },
  rules: {
    title: 'Community rules',
    respect: {
      title: 'Respect other riders',
      text: 'No abuse, threats, harassment or discrimination.',
    },
    safety: {
      title: 'Do not encourage danger',
      text: 'No street racing, stunts on public roads or stolen parts.',
    },
    content: {
      title: 'Think of who will see it',
      text: 'No nudity, graphic violence or personal data of other people.',
    },
    spam: {
      title: 'No spam or scams',
      text: 'Do not post repeated advertising, chain messages or fake reviews.',
    },
    enforcement:
      'Seen something wrong? Use Report in its menu. Content that breaks the rules is hidden, and the account may be suspended.',
  },
  notifications: {
    club_post_hidden: {
      title: 'Post hidden',
      body: 'One of your posts broke the community rules.',
    },
    club_comment_hidden: {
      title: 'Comment hidden',
      body: 'One of your comments broke the community rules.',
    },
    club_review_hidden: {
      title: 'Review hidden',
      body: 'One of your reviews broke the community rules.',
    },
    club_club_hidden: {
      title: 'Club hidden',
      body: 'A club that you manage broke the community rules.',
    },
  },
  errors: {
    report_own_content: 'You cannot report your own content.',
    report_decided: 'This report was already decided.',
    report_author_is_operator: 'An operator account cannot be suspended.',
  },
};
