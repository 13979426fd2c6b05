export default {
  home: {
    greeting: 'Hi, {{name}} · {{role}}',
    scanTitle: 'Scan',
    scanSubtitle: 'A tool, bin or kit',
    transferTitle: 'Transfer',
    transferSubtitle: 'Hand tools over',
    myTools: 'My tools',
    noTools: 'No tools assigned to you',
    noToolsHint: 'Show your badge to whoever hands you a tool.',
    myBadge: 'My badge',
    toolsByStatus: 'Tools by status',
  },
  menu: {
    title: 'More',
    groups: { tools: 'Tools', materials: 'Materials', work: 'Work', people: 'People', account: 'Account' },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
    restart: 'Restart the app',
  },
  badge: { hint: 'Show this code to whoever is handing you tools.' },
};
