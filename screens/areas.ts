import type { AreaModule } from './AreaModule';
import { certificationArea } from './certifications';
import { counterArea } from './counter';
import { countArea } from './counts';
import { homeArea } from './home';
import { inspectionArea } from './inspections';
import { loanArea } from './loans';
import { materialArea } from './materials';
import { messageArea } from './messages';
import { poolArea } from './pools';
import { projectArea } from './projects';
import { rentalArea } from './rentals';
import { repairArea } from './repairs';
import { requestArea } from './requests';
import { settingsArea } from './settings';
import { signatureArea } from './signatures';
import { tagArea } from './tags';
import { toolArea } from './tools';
import { transferArea } from './transfers';
import { warningArea } from './warnings';

/** Menu items of one group appear in this order. */
export const AREAS: AreaModule<object>[] = [
  transferArea,
  counterArea,
  signatureArea,
  toolArea,
  loanArea,
  inspectionArea,
  tagArea,
  poolArea,
  repairArea,
  rentalArea,
  countArea,
  materialArea,
  projectArea,
  requestArea,
  homeArea,
  certificationArea,
  warningArea,
  messageArea,
  settingsArea,
];
