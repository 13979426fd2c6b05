export default {
  plans: {
    file: 'PDF or image',
    fileHint:
      'A PDF of up to {{maxMegabytes}} MB and {{maxPageCount, number}} pages, a JPEG or a PNG. A sheet gets up to {{pixels, number}} pixels, enough for the small text of a 36 × 24 inch drawing.',
    revisionDate: 'Revision date',
    newRevision: 'New revision',
    newRevisionOf: 'New revision of {{title}}',
    revisionHint:
      'A revision keeps the pins where they are, and the earlier image. People with open tasks on the sheet are told.',
    rename: 'Rename',
    openFullSize: 'Open full size',
    restore: 'Make it current',
    restoreHint:
      'Making this revision current takes back the present one, which is kept. People with open tasks on the sheet are told.',
    choosePages: 'Choose the pages of {{fileName}} that crews need.',
    choosePage: 'Choose the page of {{fileName}} that has the new revision.',
    allPages: 'All pages',
    page: 'Page {{pageNumber}}',
    revises: 'New revision of',
    alreadyAdded: 'Already added as “{{title}}”',
    summary: 'New sheets: {{sheetCount}} · Revisions: {{revisionCount}}',
    noPageChosen: 'Choose at least one page.',
    checkPage: 'Check the fields of page {{pageNumber}}.',
    progress: 'Converting pages: {{doneCount}} of {{total}} done',
    progressHint: 'Keep this tab open. If it stops, choose the same file again to add the rest.',
    uploadCount_one: '{{count}} sheet is still uploading. Keep the console open until it is done.',
    uploadCount_other: '{{count}} sheets are still uploading. Keep the console open until they are done.',
    errors: {
      tooLarge:
        'This PDF is larger than {{maxMegabytes}} MB. Save the pages that you need as a separate file.',
      tooManyPages:
        'This PDF has {{pageCount, number}} pages, and the limit is {{maxPageCount, number}}. Save the pages that you need as a separate file.',
      encrypted: 'This PDF needs a password. Open it in a PDF viewer and save a copy without one.',
      damaged: 'This file is damaged, incomplete or not a PDF. Download or export it again.',
      readerUnavailable: 'The PDF reader could not be downloaded. Check the connection and reload this page.',
      pageUnreadable:
        'Page {{pageNumber}} is damaged, or took more than {{pageTimeoutSeconds}} seconds to draw. Leave it out to add the rest, or export it as an image.',
    },
  },
  requests: {
    description: 'Equipment that foremen need, the most urgent first. A closed request stays for 30 days.',
    emptyHint: 'Foremen request tools and materials in the app.',
  },
};
