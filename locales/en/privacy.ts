// The app and the link host both show this text. It changes whenever what is stored, or for how long, does.
export default {
  title: 'Privacy',
  operatorLink: 'Who runs this service',
  sections: {
    stored: {
      title: 'What is stored',
      text: 'Your name, role, language, and email address or phone number. Your certification cards and their photos. Your signatures for tools. Your messages and their photos. What you do with tools, materials and tasks, with its time, notes and photos. Your company uses this to keep track of its tools, materials and cards. Nothing is sold or used for advertising.',
    },
    readers: {
      title: 'Who sees it',
      text: 'Everyone in your company sees your name, role and work history. Managers see your email address and phone number. Foremen and managers see your cards; the warehouse sees only their types and expiry dates. All three see your signatures. In the app, only you and the other person see a conversation. Messages are not end-to-end encrypted, so the operator of this service has technical access to them, as to all stored data.',
    },
    device: {
      title: 'Location, camera and Bluetooth',
      text: 'If your company turns on location capture and you allow it, your phone’s position is stored as the place where a tool was seen. It is stored without your name, but it can show where you were at that moment. You are never tracked in the background. The camera reads labels and takes the photos that you choose; their location data is removed. Bluetooth and NFC are used only for tool tags.',
    },
    providers: {
      title: 'Service providers',
      text: 'Google Firebase stores the data and handles sign-in. An email provider and a text message provider deliver codes, invites and notifications. Expo delivers app updates. Sentry may receive crash reports, without your name, addresses or messages. These providers can see your IP address; this service keeps only a scrambled form of it, for about a day, to limit abuse. Your device keeps a copy of company data until you sign out.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'Sign-in codes: a day. Invites: 30 days after they expire. Tool positions: 90 days, except each tool’s latest. Replaced and deleted photos: about a week. Everything else is kept until your account or your company is deleted.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'In the app, open More, then Settings, then “Delete my account”. Your access ends at once. Your email address, phone number, cards, signatures, and the messages and message photos that you sent are erased, usually within minutes. Your name and your work history stay with your company, whose office can erase your name too. A company that is deleted is erased completely after 30 days.',
    },
  },
};
