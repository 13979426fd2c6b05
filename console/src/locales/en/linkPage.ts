export default {
  openApp: 'Open in the app',
  label: {
    title: 'This is a Toolmuster label',
    message: 'If you work for its owner, open it in the Toolmuster app.',
    hint: 'Found it? Please return it to the company named on the label.',
  },
  record: {
    title: 'This link opens in the app',
    message: 'Open it on the phone where you use Toolmuster.',
    hint: 'No app yet? Your office can tell you how to install it.',
  },
  invite: {
    title: 'You are invited',
    message: 'Install the Toolmuster app, then sign in with the email or phone number that got the invite.',
    hint: 'No app yet? Your office can tell you how to install it.',
  },
};
