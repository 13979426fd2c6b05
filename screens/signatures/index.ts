import type { AreaModule } from '@/screens/AreaModule';

import type { SignatureRoutes } from './routes';
import { SignInPersonScreen } from './SignInPersonScreen';
import { WaitingSignersSection } from './WaitingSignersSection';

export const signatureArea: AreaModule<SignatureRoutes> = {
  screens: { SignInPerson: () => SignInPersonScreen },
  homeSections: [{ order: 23, Component: WaitingSignersSection, op: 'signTransferLines' }],
};
