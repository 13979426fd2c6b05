import type en from '@/locales/en/counts';

export default {} satisfies typeof en;
