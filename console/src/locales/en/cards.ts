export default {
  cards: {
    add: 'Add a card',
    edit: 'Edit card',
    person: 'Person',
    emptyHint: 'People submit their certification cards in the app. You can also add or import them here.',
    pendingCount_one: '1 card is waiting. Compare its details with the photo.',
    pendingCount_other:
      '{{count, number}} cards are waiting, oldest first. Compare the details with each photo.',
    reasonHint: 'The card’s owner is told.',
    makePdf: 'PDF of valid cards',
    pdfHint: 'One file for a general contractor, with each verified, unexpired card and its photo.',
    pdfValidOn: 'These cards are verified by the company and valid on {{date}}.',
    everyone: 'Everyone with a valid card',
    leftOut: 'Left out, with no valid card: {{names}}.',
    tooMany: 'One PDF holds up to {{maximum, number}} cards. Choose fewer people.',
    download_one: 'Download 1 card',
    download_other: 'Download {{count, number}} cards',
  },
};
