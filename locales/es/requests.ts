import type en from '@/locales/en/requests';

export default {} satisfies typeof en;
