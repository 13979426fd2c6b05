export default {
  auth: {
    tagline: 'Know who has the drill',
    title: 'Sign in',
    addressLabel: 'Email',
    sendCode: 'Send code',
    codeTitle: 'Enter your code',
    codeSent: 'We sent a 6-digit code to {{address}}.',
    codeLabel: 'Code',
    signIn: 'Sign in',
    resendCode: 'Send a new code',
    changeAddress: 'Use another address',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You need a connection and a new code to sign in again.',
    signOutUnsynced_one:
      '{{count}} change has not synced. It stays on this phone and is sent the next time you sign in here.',
    signOutUnsynced_other:
      '{{count}} changes have not synced. They stay on this phone and are sent the next time you sign in here.',
    access: {
      pending: {
        title: 'Join pending',
        message: 'The office has your request. The app opens by itself once they approve it.',
      },
      disabled: { title: 'Your access has ended', message: 'Ask the office if you think this is a mistake.' },
      revoked: {
        title: 'This phone was signed out',
        message: 'Sign out, then sign in again with a new code.',
      },
    },
    codeEmail: {
      subject: '{{code}} is your Toolmuster code',
      body: 'Your Toolmuster sign-in code is {{code}}.\n\nIt works once and expires in {{minutes}} minutes. If you did not ask for it, ignore this email.',
    },
  },
  validation: { signInCode: 'Enter the 6 digits of your code' },
  errors: {
    invalid_address: 'That address is not valid.',
    code_wrong_one: 'That code is not right. {{count}} try left.',
    code_wrong_other: 'That code is not right. {{count}} tries left.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_locked: 'Too many wrong tries. Ask for a new code.',
    rate_limited_one: 'Too many attempts. Try again in {{count}} minute.',
    rate_limited_other: 'Too many attempts. Try again in {{count}} minutes.',
    unknown_account: 'No account uses this address. Ask your office for an invite.',
  },
};
