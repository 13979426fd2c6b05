export default {
  otherLanguage: 'Español',
  operator: {
    title: 'Who runs this service',
    text: 'For questions, or to see or correct your data, write to:',
  },
  request: {
    title: 'Ask for deletion',
    text: 'No longer have the app? Ask your company’s office, or send us an email. Name your company and the email address or phone number with which you sign in. We confirm the request through that address before anything is erased.',
    action: 'Ask by email',
    subject: 'Delete my Toolmuster account',
    body: 'Please delete my Toolmuster account.\n\nMy name:\nMy company:\nMy sign-in email or phone number:\nAlso erase my name from the history (yes or no):',
  },
};
