import privacy from './privacy';

export default {
  privacy,
  settings: {
    ownData: 'Your data',
    office: 'Your office',
    officeContactHint:
      'An email address or phone number. Everyone in the company sees it in the app’s Settings.',
    changeOfficeContact: 'Change contact',
    version: 'Toolmuster {{version}}',
  },
  auth: {
    access: {
      erased: {
        title: 'Your account is deleted',
        message: 'Your personal data is being erased. This device keeps nothing of it.',
      },
    },
  },
  erasure: {
    erasedMessage: 'Message deleted',
    account: {
      action: 'Delete my account',
      title: 'Delete your account?',
      hint: 'Ends your access and erases your addresses, cards, signatures and messages.',
      kept: 'Your name stays in the company’s tool history, with the reports, notes and comments that you made. The office can erase your name too.',
      erased:
        'Your access ends. Your email address, phone number, cards, signatures, and the messages and message photos that you sent are erased. This cannot be undone.',
      applicant: 'Your request to join, your name and your email address or phone number are erased.',
      unsynced_one: '{{count}} change has not synced. It will be lost.',
      unsynced_other: '{{count}} changes have not synced. They will be lost.',
      offline: 'Deleting needs a connection.',
      confirm: 'Delete for good',
      lastManager:
        'You are the last manager. Make someone else a manager first, or delete the company, which deletes your account with it.',
    },
    person: {
      action: 'Erase personal data',
      nameAction: 'Erase name',
      title: 'Erase the data of {{name}}?',
      message:
        'Their addresses, cards, signatures, and the messages and message photos that they sent are erased. This cannot be undone, and they cannot be enabled again.',
      erasesName: 'Also erase their name',
      nameHint:
        'History will show “Former member” and a short code, also for tools that they still have. A name that someone typed into a note stays. This cannot be undone.',
      confirm: 'Erase for good',
      erasedName: 'Former member {{code}}',
    },
    company: {
      action: 'Delete the company',
      hint: 'Everyone is told, and the company keeps working for {{days}} days, in which any manager can restore it. Then every account, tool, record and photo is deleted for good. Export what you need first.',
      nameLabel: 'Type “{{companyName}}” to confirm',
      scheduled: '{{companyName}} and all its data will be deleted: {{date}}',
      restoreHint: 'Until then, a manager can restore it.',
      restore: 'Restore the company',
    },
  },
  fieldNames: { officeContact: 'Office contact' },
  errors: {
    account_of_last_manager:
      'You are the last manager. Make someone else a manager first, or delete the company.',
    company_admin_disabled:
      'Only an administrator can delete this company. Enable one again under People in the console.',
    company_name_wrong: 'That is not the company’s name.',
    company_deletion_final: 'The time to restore this company has ended.',
    user_erased: 'This person’s account was deleted. Invite them as a new person.',
  },
  notificationKinds: {
    account_deleted: '{{name}} deleted their account',
    company_deletion_scheduled:
      '{{actorName}} asked to delete {{companyName}}. All its data is deleted in {{days}} days unless a manager restores it',
    company_restored: '{{actorName}} restored {{companyName}}. It will not be deleted',
  },
};
