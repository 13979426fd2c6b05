import type en from '@/locales/en/company';

export default {} satisfies typeof en;
