import type en from '@/locales/en/certifications';

export default {} satisfies typeof en;
