export default {
  warnings: {
    inspection: { failed: '{{name}} failed and has not passed since', overdue: '{{name}} is overdue' },
    card: {
      expired: '{{name}}’s {{type}} card expired {{date}}',
      absent: '{{name}} has no valid {{type}} card',
    },
    ownCard: {
      expired: 'Your {{type}} card expired {{date}}',
      absent: 'You have no valid {{type}} card',
    },
    moreWarnings_one: '1 more warning',
    moreWarnings_other: '{{count}} more warnings',
    send: { question: 'Send anyway?', confirm: 'Send anyway' },
    accept: { question: 'Accept anyway?', confirm: 'Accept anyway' },
    recordedHint: 'If you go on, it is recorded.',
    atHandover: {
      failed: 'Failed and not yet passed at the time: {{names}}',
      overdue: 'Overdue at the time: {{names}}',
    },
    receivedWithoutCard: 'No valid card at the time: {{types}}',
    expiredType: '{{type}} (expired {{date}})',
    openTitle: 'Issued without a card',
    openSubtitle: 'Last 30 days',
    empty: 'Nothing to follow up',
    emptyHint: 'A tool is listed until it comes back or the person has a valid card.',
  },
  categories: {
    requiredCardsHint: 'Handing one of its tools to someone without these cards shows a warning.',
    mergeCardsHint: 'The merged category requires the cards of both.',
  },
  fieldNames: { requiredCardTypes: 'Required cards' },
};
