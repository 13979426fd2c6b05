export default {
  company: { firstWarehouseName: 'Main warehouse' },
  validation: { joinCode: 'A company code has 8 letters and digits' },
  errors: {
    join_code_taken: 'That company code is in use. Try again.',
    place_name_taken: 'There is already a place named {{name}} there.',
    place_cycle: 'A place cannot be inside itself or one of its own areas.',
    place_too_deep: 'Places can be nested at most {{maximum}} levels deep.',
    place_in_use: '{{name}} has tools, so it cannot become or stop being a repair shop. Check them in first.',
    last_warehouse: 'The company needs at least one warehouse for returns.',
    responsible_user_unavailable: 'The person responsible must be active crew, a foreman or warehouse staff.',
  },
  operations: {
    updateCompany: 'Change company settings',
    replaceJoinCode: 'Replace the company code',
    createPlace: 'Add a place',
    updatePlace: 'Edit a place',
  },
};
