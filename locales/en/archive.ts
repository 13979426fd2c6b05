export default {
  archive: {
    toolMessage: 'The office has archived this tool. Ask the warehouse to restore it before you use it.',
  },
  operations: {
    removeRecords: 'Archive or delete',
    restoreRecords: 'Restore',
    mergeTools: 'Merge tools',
    separateTools: 'Undo merge',
    applyPlaceType: 'Update a place’s tools',
  },
  toolEvents: {
    archive: 'Archived',
    restore: 'Restored',
    merge: 'Merged with a duplicate',
    separate: 'Merge undone',
  },
  notificationKinds: {
    job_closed: '{{actorName}} closed {{name}}. Your open tasks and requests there are archived.',
    tool_merged:
      '{{actorName}} merged your {{toolName}} ({{assetNo}}) with its duplicate. It has left your list.',
  },
  errors: {
    record_was_used: 'Someone has used it meanwhile, so it was not deleted. You can archive it instead.',
    tool_still_out: '{{toolName}} is still out. Check it in or retire it first.',
    tool_not_in_service: '{{toolName}} is missing, damaged or in repair. Retire it first.',
    tool_still_on_rent: '{{toolName}} is still on rent. Return it to the vendor first.',
    tool_being_transferred: '{{toolName}} is in transit. Have its transfer accepted or cancelled first.',
    stock_remains: '{{name}} still has {{amount}} in stock. Move it, or count it as zero, first.',
    item_on_order: '{{name}} has an open reorder. Receive or discard it first.',
    place_has_tools_one: '{{name}} still has {{count}} tool.',
    place_has_tools_other: '{{name}} still has {{count}} tools.',
    place_has_stock_one: '{{name}} still has stock in {{count}} bin.',
    place_has_stock_other: '{{name}} still has stock in {{count}} bins.',
    place_has_incoming_tools_one:
      '{{count}} tool is on its way to {{name}}. Have its transfer accepted or cancelled first.',
    place_has_incoming_tools_other:
      '{{count}} tools are on their way to {{name}}. Have their transfers accepted or cancelled first.',
    job_has_plans: '{{name}} has plan sheets or open requests, so it must stay a jobsite.',
    last_project: '{{name}} is its job’s only project. Close the job instead.',
    merge_repair_open: 'Both tools have an open repair. Record the outcome of one first.',
    merge_rental_returned: '{{toolName}} is a rental that has gone back to its vendor.',
    merge_too_large: '{{assetNo}} has more than {{maximum}} history entries. Keep that record instead.',
    merged_again: 'The tool that it became part of has been merged since. Undo that merge first.',
  },
};
