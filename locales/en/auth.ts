export default {
  auth: {
    tagline: 'Know who has the drill',
    title: 'Sign in',
    addressLabel: 'Email or phone',
    sendCode: 'Send code',
    codeTitle: 'Enter your code',
    codeSent: 'We sent a 6-digit code to {{address}}.',
    codeSentIfKnown:
      'If your office has {{address}} on file, you should get a 6-digit code. If no new text arrives, enter the last code you got, or try again later.',
    codeSentBefore_one:
      'Enter the last code that we sent to {{address}}. It still works. We can send another in {{count}} minute.',
    codeSentBefore_other:
      'Enter the last code that we sent to {{address}}. It still works. We can send another in {{count}} minutes.',
    codeLabel: 'Code',
    signIn: 'Sign in',
    resendCode: 'Send a new code',
    resendCodeIn: 'Send a new code in {{seconds}} s',
    changeAddress: 'Use another address',
    joinAction: 'Use a company code',
    joinTitle: 'Join your company',
    joinCodeLabel: 'Company code',
    joinCodeHint: 'Your office or foreman has it.',
    nameLabel: 'Your name',
    joiningCompany: 'You are asking to join {{companyName}}',
    askToJoin: 'Ask to join',
    inviteTitle: 'Join {{companyName}}',
    inviteMessage: 'You are invited as {{role}}. To confirm that it is you, we send a code to {{address}}.',
    invite: 'Invite',
    inviteSignsOut: 'To accept this invite, sign out of the account that is open on this phone.',
    inviteLeavesDemo: 'To accept this invite, leave the demo.',
    inviteUsed: 'This invite has already been accepted.',
    acceptInvite: 'Accept invite',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'You need a connection and a new code to sign in again.',
    signOutUnsynced_one:
      '{{count}} change has not synced. It stays on this phone and is sent the next time you sign in here.',
    signOutUnsynced_other:
      '{{count}} changes have not synced. They stay on this phone and are sent the next time you sign in here.',
    signInAgain: 'Sign in again',
    access: {
      pending: {
        title: 'Join pending',
        message: 'The office has your request. The app opens by itself once they approve it.',
      },
      disabled: {
        title: 'Your access has ended',
        message:
          'The office ended your access or declined your request. Ask them if you think this is a mistake.',
      },
      revoked: { title: 'This phone was signed out', message: 'Sign in again with a new code.' },
    },
    codeEmail: {
      subject: '{{code}} is your Toolmuster code',
      body: 'Your Toolmuster sign-in code is {{code}}.\n\nIt works once and expires in {{minutes}} minutes. If you did not ask for it, ignore this email.',
    },
    codeSms: '{{code}} is your Toolmuster code. It expires in {{minutes}} minutes.',
    inviteEmail: {
      subject: 'Join {{companyName}} on Toolmuster',
      body: '{{inviterName}} invited you to {{companyName}} on Toolmuster, the app that keeps track of your tools.\n\nOpen this link on your phone:\n{{url}}\n\n{{alternative}}The invite works once and expires in {{days}} days.',
      alternative: 'Or open the app and sign in with this email address.',
    },
    addressEmail: {
      subject: 'Your Toolmuster sign-in changed',
      byOffice:
        '{{actorName}} changed your Toolmuster sign-in to: {{addresses}}. If you did not expect this, tell another manager.',
      byUser:
        'Your Toolmuster account now signs in with: {{addresses}}. If that was not you, tell a manager.',
      noAddress: 'no email or phone',
    },
    inviteSms: 'Join {{companyName}} on Toolmuster: {{url}}',
  },
  demo: {
    explore: 'Explore demo',
    chooseRole: 'Who do you want to be?',
    roleHints: {
      crew: 'Accept tools, take materials, work tasks',
      foreman: 'Hand out tools and check crew cards',
      warehouse: 'Check in tools, count stock, reorder',
      manager: 'See the whole company',
    },
    mark: 'Demo',
    title: 'You are in the demo',
    message: 'A made-up company, shared with other visitors and reset every night.',
    sampleLabels: 'Sample labels',
    sampleLabelsHint:
      'Nothing to print. Tap a label here, tap Samples on any scan screen, or scan this screen with a second phone.',
    samples: 'Samples',
    labelTypes: { tool: 'Tool', bin: 'Bin', kit: 'Kit', user: 'Badge' },
    changeRole: 'Change role',
    leave: 'Leave the demo',
  },
  validation: { signInCode: 'Enter the 6 digits of your code' },
  errors: {
    code_wrong_one: 'That code is not right. {{count}} try left.',
    code_wrong_other: 'That code is not right. {{count}} tries left.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_locked: 'Too many wrong tries. Ask for a new code.',
    code_not_sent:
      'We could not send the code. Try again in a minute. If it keeps failing, tell your office.',
    code_undeliverable:
      'The code could not be delivered there. Check what you typed, or use another email or phone.',
    rate_limited_one: 'Too many attempts. Try again in {{count}} minute.',
    rate_limited_other: 'Too many attempts. Try again in {{count}} minutes.',
    address_unconfirmed:
      'Sign in with the email or phone that you used before, then add this one in Settings. If you no longer have it, ask your office to remove it.',
    unknown_account: 'No account uses this address. Ask your office for an invite or the company code.',
    sms_unavailable: 'Codes by text message are not set up. Use your email address.',
    sms_country_unsupported: 'We cannot text numbers in that country. Use your email address.',
    sms_limit_reached: 'No more codes can be texted today. Use your email address, or try again tomorrow.',
    invite_expired:
      'This invite has expired or was replaced. Ask your office for a new one, or join with the company code.',
    invite_used: 'This invite has been used. Sign in with your email or phone.',
    join_code_wrong: 'No company has this code. Check it with your office.',
    too_many_join_requests:
      'Too many people are waiting to join this company. Ask the office to answer them.',
    already_member:
      'This address already belongs to a company. Sign in with it, or ask that office to disable it.',
    company_creation_denied:
      'This address may not create a company. Ask whoever runs this Toolmuster service.',
  },
};
