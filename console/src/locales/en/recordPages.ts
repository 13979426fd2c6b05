export default {
  recordPage: {
    unknownTitle: 'Record not found',
    unknownHint:
      'Your company has no record at this address. The link may be incomplete, or for another company.',
    tabs: { tools: 'Tools', overdue: 'Overdue', incoming: 'On the way', areas: 'Areas' },
    noToolsHint: 'History shows the tools that came and went.',
    toolValue: 'Value',
    stockValue: 'Stock value',
    destination: 'On its way to',
    custodians: { holder: 'Holder', lastHolder: 'Last with', responsible: 'Responsible' },
    failedInspection: 'Failed inspection',
    overdueService: 'Overdue service',
    pool: 'Pool',
    unitHint:
      'This tool is tracked by quantity, so its record stands for any one of its pool. Move it from the pool’s page.',
    addArea: 'Add an area',
    printHoldings: 'Print a list to sign',
  },
  history: {
    moves: {
      in: 'Came in',
      out: 'Went out',
      within: 'Moved',
      pending: 'Transfer pending',
      rejected: 'Transfer rejected',
      cancelled: 'Transfer canceled',
    },
    location: 'To or at',
    empty: 'No history yet',
    noMovesHint: 'Transfers, check-ins, losses and damage are listed here.',
    noStockMovesHint: 'Receipts, takes, returns, moves and corrections are listed here.',
    offline: 'History older than 30 days needs a connection.',
    partial: 'The latest entries only',
  },
  jobs: {
    add: 'Add a job',
    edit: 'Edit job',
    empty: 'No jobs yet',
    emptyHint:
      'Add a job so that crews can send tools to it, take materials for it and pin tasks on its plans.',
    plans: 'Plans',
    noPeople: 'Nobody is on this job',
    noPeopleHint:
      'People are listed while they are responsible for it, hold a tool for it or have a task on it.',
    noTasks: 'No open tasks',
  },
};
