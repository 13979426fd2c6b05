export type NfcErrorCode =
  | 'nfc_off'
  | 'nfc_unsupported'
  | 'nfc_cancelled'
  | 'nfc_timeout'
  | 'nfc_busy'
  | 'nfc_tag_lost'
  | 'nfc_tag_unreadable'
  | 'nfc_tag_locked'
  | 'nfc_tag_too_small'
  | 'nfc_tag_formatted'
  | 'nfc_tag_different'
  | 'nfc_tag_empty'
  | 'nfc_write_unverified';
