export default {
  tags: {
    title: 'Tags',
    pair: 'Pair Bluetooth tag',
    pairHint: 'Find and count this tool without scanning',
    replace: 'Replace Bluetooth tag',
    writeTag: 'Write tag',
    writeTagHint: 'An NFC tag opens this card with a tap',
    nfcUid: 'NFC tag {{uid}}',
    removal: {
      ble: {
        action: 'Remove Bluetooth tag',
        message: '{{toolName}} can then only be counted by scanning. The tag is free to go on another tool.',
      },
      nfc: {
        action: 'Remove NFC tag',
        message:
          'The tag still opens {{toolName}} until you write it for another tool. A locked tag cannot be reused.',
      },
    },
    removed: 'Tag removed',
    unknownTag: 'Unknown tag',
    batteryLevel: 'Battery {{volts}} V',
    lowBattery: 'Tag battery is low',
    lowBatteryHint:
      'Have the warehouse change it soon, or this tool will stop showing up in Find and counts.',
    lowBatteries: 'Low tag batteries',
    noLowBatteries: 'No low batteries',
    noLowBatteriesHint: 'Tags report their battery each time a phone hears them.',
  },
  bluetooth: {
    allow: 'Allow Bluetooth',
    off: {
      title: 'Bluetooth is off',
      message: 'Turn on Bluetooth in your phone’s settings to find and count tools by their tags.',
    },
    denied: {
      title: 'Bluetooth is not allowed',
      message:
        'Allow Bluetooth for Toolmuster in your phone’s settings to find and count tools by their tags.',
      androidMessage:
        'Allow Nearby devices and Precise location for Toolmuster. Android needs both to hear tags. Your movements are not tracked.',
    },
    location_off: {
      title: 'Location is off',
      message:
        'Android only hears tags while Location is on in your phone’s settings. Your movements are not tracked.',
    },
    unsupported: {
      title: 'This phone cannot hear Bluetooth tags',
      message: 'You can still scan labels with the camera.',
    },
    failed: {
      title: 'Bluetooth stopped listening',
      message: 'Trying again. If this goes on, turn Bluetooth off and back on.',
    },
  },
  pairing: {
    holdTag: 'Hold the tag against the phone',
    holdTagHint: 'Turn it on first, and keep other tags a few steps away. This takes about 10 seconds.',
    found: 'Tag found',
    foundHint: 'Check that this is the one in your hand, then pair it.',
    whichTag: 'Which tag is it?',
    whichTagHint: '{{total}} tags are equally close. Move the others away, or choose by the ID on the tag.',
    pairThisTag: 'Pair this tag',
    currentTag: 'This tool has this tag now. Hold the new one against the phone.',
    paired: 'Tag paired',
  },
  find: {
    action: 'Find',
    nearbyTitle: 'Nearby tools',
    heardCount_one: 'Listening · {{count}} tag heard',
    heardCount_other: 'Listening · {{count}} tags heard',
    nearbyHint: 'Strongest signal first. Tap a tool to follow its signal.',
    listening: 'Listening…',
    nothingHeardHint:
      'Walk around slowly. Some tags take 10 seconds to show up, and closed metal boxes block them.',
    signal: 'Signal',
    levels: { weak: 'Weak', medium: 'Medium', strong: 'Strong', very_strong: 'Very strong' },
    trends: { closer: 'Getting closer', farther: 'Getting farther', steady: 'No change' },
    notHeard_one: 'Not heard for {{count}} second',
    notHeard_other: 'Not heard for {{count}} seconds',
    notHeardHint: 'Start where it was last seen, and open any gang boxes.',
    meterHint: 'The meter shows signal, not distance. Walls, metal and your own body weaken it.',
    soundOn: 'Turn sound on',
    soundOff: 'Turn sound off',
    noTag: 'This tool has no Bluetooth tag',
    noTagHint: 'The warehouse can pair one from the tool’s card.',
    missingNearby: 'A missing tool is nearby',
    missingNearbyDetail: '{{toolName}} ({{assetNo}}) was reported missing.',
  },
  nfc: {
    read: 'Read an NFC tag',
    holdTag: 'Hold the tag to the phone',
    holdTagHint: 'Use the top edge of an iPhone, or the back of an Android phone. Keep it still.',
    off: 'NFC is off',
    offHint: 'Turn on NFC in your phone’s settings to read and write tags.',
    steps: {
      ready: {
        title: 'Have a blank NFC tag ready',
        message: 'Tapping it will open this tool, even when the app is closed.',
      },
      unlocked: { title: 'Tag written', message: 'Stick it on the tool. A tap now opens this tool’s card.' },
      locked: {
        title: 'Tag written and locked',
        message: 'Stick it on the tool. A tap now opens this tool’s card.',
      },
      unconfirmed: {
        title: 'Tag written, lock not confirmed',
        message:
          'The tag already opens this tool. Take it off the phone, then check the lock with one more tap.',
      },
    },
    lock: 'Lock the tag',
    lockHint: 'Nobody can erase or reuse it',
    confirmLock: 'Lock this tag for good?',
    confirmLockMessage: 'A locked tag always opens {{toolName}}. It can never be rewritten or unlocked.',
    writeAndLock: 'Write and lock',
    checkLock: 'Check the lock',
    replacesTag: 'This tool already has an NFC tag. Throw the old one away after you write the new one.',
    uid: 'Tag ID',
  },
  links: {
    title: 'Open link',
    notRegisteredHint:
      'Nothing on this phone has this code. If it was just added, it opens here as soon as the phone syncs.',
    noScreen: 'This link does not open in the app',
    noScreenHint: 'Sign in to the office console on a computer to see it.',
  },
  errors: {
    tag_taken: 'This tag is already on {{toolName}} ({{assetNo}}). Remove it from that tool first.',
    nfc_off: 'NFC was off. Turn it on and try again.',
    nfc_unsupported: 'This phone has no NFC. Use another phone, or scan the tool’s QR label.',
    nfc_cancelled: 'Canceled. Nothing was written.',
    nfc_timeout: 'No tag was found. Take off a thick phone case and try again.',
    nfc_busy: 'The phone’s NFC reader is busy. Wait a few seconds and try again.',
    nfc_tag_lost: 'The tag was pulled away too soon. Try again and keep it still.',
    nfc_tag_unreadable: 'This tag could not be read. Try again, or use an NTAG213, 215 or 216 tag.',
    nfc_tag_locked: 'This tag is locked and cannot be rewritten. Use a blank tag.',
    nfc_tag_too_small: 'This tag is too small for the link. Use an NTAG213 or larger.',
    nfc_tag_formatted: 'This new tag is now prepared. Take it off the phone, then try again to write it.',
    nfc_tag_different: 'That is a different tag. Use the one you just wrote.',
    nfc_tag_empty: 'No tool link was found on this tag. Try again, or ask the warehouse to write it.',
    nfc_write_unverified: 'The link did not read back correctly. Try again, or use another tag.',
  },
  operations: {
    pairBleTag: 'Pair Bluetooth tag',
    removeBleTag: 'Remove Bluetooth tag',
    bindNfcTag: 'Write tag',
    unbindNfcTag: 'Remove NFC tag',
  },
};
