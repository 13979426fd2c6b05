import type en from '@/locales/en/materials';

export default {} satisfies typeof en;
