import type en from '@/locales/en/tags';

export default {} satisfies typeof en;
