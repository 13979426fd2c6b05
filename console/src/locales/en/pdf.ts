export default {
  pdf: {
    pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
    noPhoto: 'No photo',
    photoUnavailable: 'Photo unavailable',
    photosUnavailable_one: '{{count}} photo could not be loaded. The PDF says so in its place.',
    photosUnavailable_other: '{{count}} photos could not be loaded. The PDF says so in their place.',
    failed: 'The PDF could not be made. Check your connection and try again.',
  },
};
