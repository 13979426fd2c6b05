export default {
  pools: {
    title: 'By quantity',
    unitCount: '{{quantity}} × {{name}}',
    availability: '{{availableCount}} of {{total}} available',
    locations: 'Where they are',
    empty: 'This pool has no tools',
    emptyHint: 'They were retired or taken out of the pool.',
    dissolved: 'No longer tracked by quantity',
    dissolvedHint: 'Scan each tool’s own label.',
    recentHistory: 'Last 30 days',
    howMany: 'How many?',
    howManyHere: 'How many are here?',
    enterCount: 'Tap to enter how many',
    expected: '{{quantity}} expected',
    maximum: 'Up to {{maximum}}',
    outOfRange: 'Enter a whole number from {{minimum}} to {{maximum}}.',
    decrease: 'One fewer',
    increase: 'One more',
    chooseSource: 'Where do they come from?',
    otherSource: 'From somewhere else',
    confirm: {
      add: 'Add {{quantity}}',
      check: 'Check off {{quantity}}',
      count: 'Count {{quantity}}',
      accept: 'Accept {{quantity}}',
      reject: 'Reject {{quantity}}',
      cancel: 'Cancel {{quantity}}',
      undo: 'Undo {{quantity}}',
      continue: 'Continue with {{quantity}}',
    },
    form: {
      name: 'Pool name',
      explanation:
        'These tools share one shelf label, and scanning it asks how many. Their own labels keep working, but no longer tell them apart.',
      pick: 'Add tools',
      addNamesakes: 'Add {{quantity}} more with this name',
      save: 'Save pool',
      saved: 'Pool saved',
      dissolveMessage:
        'Each tool gets its own card again. The numbers stay right, but a tool that has moved since may be listed in the place of another. Check them in by label to correct that.',
      dissolveSaved: 'The tools are tracked one by one again',
    },
  },
  demo: { labelTypes: { pool: 'Pool' } },
  errors: {
    pool_shortfall:
      'Only {{pickedCount}} of {{quantity}} × {{toolName}} were left, so the rest did not go through.',
    pool_full: 'A pool holds up to {{maximum}} tools.',
    pool_dissolved: 'These tools are no longer tracked by quantity. Scan each one.',
    too_many_pool_units:
      'One change can name pools with up to {{maximum, number}} tools in all. Do fewer pools or a smaller area at a time.',
    tool_in_kit: '{{toolName}} is in a kit. Take it out of the kit first.',
    tool_in_pool: '{{toolName}} is in a pool. Take it out of the pool first.',
  },
  operations: {
    createPool: 'Track by quantity',
    updatePool: 'Edit pool',
    dissolvePool: 'Track one by one',
  },
  notificationKinds: {
    pool_shortfall:
      '{{actorName}} entered {{quantity}} × {{toolName}}, but only {{pickedCount}} were left to move',
  },
};
