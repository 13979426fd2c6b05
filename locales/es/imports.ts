import type en from '@/locales/en/imports';

export default {} satisfies typeof en;
