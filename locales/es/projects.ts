import type en from '@/locales/en/projects';

export default {} satisfies typeof en;
