export default {
  errors: {
    asset_number_taken: 'Asset number {{assetNo}} already belongs to {{toolName}}.',
    code_taken: 'That label already belongs to {{name}}.',
    tool_not_missing: 'This tool is not missing.',
    tool_not_damaged: 'This tool is not marked as damaged.',
    tool_not_retired: 'This tool is not retired.',
  },
  operations: {
    registerTool: 'Register tool',
    reportDamaged: 'Report damaged',
    reportMissing: 'Report missing',
    reportFound: 'Report found',
  },
  reasons: {
    does_not_start: 'Does not start',
    broken_part: 'Broken part',
    cord_or_battery: 'Cord or battery',
    unsafe: 'Unsafe to use',
  },
  notificationKinds: {
    tool_damaged: '{{actorName}} reported {{toolName}} damaged',
    tool_missing_one: '{{actorName}} reported {{toolName}} missing',
    tool_missing_other: '{{actorName}} reported {{count}} tools missing',
    tool_found_one: '{{actorName}} found {{toolName}} at {{placeName}}',
    tool_found_other: '{{actorName}} found {{count}} tools at {{placeName}}',
    tool_retired: '{{actorName}} retired {{toolName}}',
  },
};
