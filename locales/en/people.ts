export default {
  settings: {
    title: 'Settings',
    emailNotifications: 'Email notifications',
  },
  ownAddress: {
    title: 'Your email and phone',
    current: 'You sign in with',
    change: 'Change or add',
    hint: 'We send a code to confirm it. A new email replaces your email, and a new number replaces your number.',
    label: 'New email or phone',
    confirm: 'Confirm change',
    changed: 'You now sign in with {{address}}',
  },
  person: {
    title: 'Person',
    pending: 'Waiting to join',
    pendingHint: 'Approve or decline this request in the office console, under People.',
    declined: 'This request was declined or withdrawn',
    disabled: 'No longer has access',
    heldTools: 'Tools',
    toolsToRecover: 'Tools to recover',
    possiblyWith: 'Possibly with {{name}}',
    tasksToReassign: 'Tasks to reassign',
    noTools: 'No tools',
    sendMessage: 'Send a message',
  },
  validation: {
    phone: 'Enter a mobile number like (202) 555-0143, or start with + and the country code',
    address: 'Enter an email address, or a mobile number with its area code',
  },
  errors: {
    address_taken: '{{address}} already belongs to someone else, here or in another company.',
    address_required: 'This person needs an email address or a phone number.',
    own_address: 'Change your own email or phone in Settings, where a code confirms it.',
    admin_required:
      'Only an administrator can change who is an administrator, or an administrator’s email or phone.',
    already_joined: 'This person has already signed in and needs no invite.',
    invite_limit_reached:
      'The daily limit is {{total}} invites, {{sms}} of them by text message, and {{perAddress}} to one address. Try again tomorrow.',
    user_status_changed: 'The status of {{name}} does not allow this. Someone may have changed it.',
    user_holds_tools_one:
      '{{name}} holds {{count}} tool, and a manager holds none. Transfer it first, or keep the role and make them an administrator.',
    user_holds_tools_other:
      '{{name}} holds {{count}} tools, and a manager holds none. Transfer them first, or keep the role and make them an administrator.',
    last_manager: 'The company needs at least one manager or administrator who has signed in.',
    cannot_disable_self: 'You cannot disable yourself. Ask another manager.',
  },
  notificationKinds: {
    join_requested: '{{name}} asked to join the company',
    join_approved: '{{actorName}} approved your request to join {{companyName}}',
    tools_to_recover_one: '{{name}} has left. There is {{count}} tool to recover',
    tools_to_recover_other: '{{name}} has left. There are {{count}} tools to recover',
    tasks_to_reassign_one: '{{name}} can no longer work on {{count}} open task. Assign it to someone else',
    tasks_to_reassign_other:
      '{{name}} can no longer work on {{count}} open tasks. Assign them to someone else',
    address_attached: '{{actorName}} set {{address}} to sign in as {{name}}',
    own_address_attached:
      '{{actorName}} set {{address}} as your sign-in. For privacy, your earlier messages no longer open',
  },
  operations: {
    updateProfile: 'Change settings',
    invitePerson: 'Invite a person',
    resendInvite: 'Send an invite again',
    approveUser: 'Approve a request to join',
    declineUser: 'Decline a request to join',
    renameUser: 'Change a name',
    changeRole: 'Change a role',
    changeAddresses: 'Change an email or phone',
    disableUser: 'Disable a person',
    enableUser: 'Enable a person',
    revokeSessions: 'Sign out a lost phone',
  },
};
