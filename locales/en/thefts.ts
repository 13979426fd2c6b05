export default {
  operations: {
    reportTheft: 'Report a theft',
    updateTheftReport: 'Edit theft report',
    withdrawTheftLines: 'Remove from theft report',
  },
  fieldNames: {
    caseNumber: 'Case number',
    theftDate: 'Date of theft',
  },
  reasons: {
    stolen: 'Stolen',
    theft_withdrawn: 'Reported stolen by mistake',
  },
  validation: {
    futureTheftDate: 'Choose today or an earlier date.',
  },
  notificationKinds: {
    theft_reported: '{{actorName}} reported tools stolen from {{placeName}}',
    theft_withdrawn_one: '{{actorName}} corrected a theft report: you still have {{toolName}}',
    theft_withdrawn_other: '{{actorName}} corrected a theft report: you still have {{count}} of its tools',
  },
};
