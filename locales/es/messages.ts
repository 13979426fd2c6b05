import type en from '@/locales/en/messages';

export default {} satisfies typeof en;
