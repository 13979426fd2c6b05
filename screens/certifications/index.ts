import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import type { AreaModule } from '@/screens/AreaModule';

import { AddCertificationScreen } from './AddCertificationScreen';
import { CertificationScreen } from './CertificationScreen';
import {
  CardsToRenewSection,
  CertificationAlertsSection,
  PendingCardsSection,
} from './CertificationSections';
import { CertificationsScreen } from './CertificationsScreen';
import { CrewCertificationsScreen } from './CrewCertificationsScreen';
import { InspectorScreen } from './InspectorScreen';
import { OwnCardPrefetcher } from './OwnCardPrefetcher';
import type { CertificationRoutes } from './routes';
import { VerifyCertificationsScreen } from './VerifyCertificationsScreen';

export const certificationArea: AreaModule<CertificationRoutes> = {
  screens: {
    Certifications: () => CertificationsScreen,
    Certification: () => CertificationScreen,
    AddCertification: () => AddCertificationScreen,
    Inspector: () => InspectorScreen,
    CrewCertifications: () => CrewCertificationsScreen,
    VerifyCertifications: () => VerifyCertificationsScreen,
  },
  menuItems: [
    { group: 'people', icon: ShieldCheck, labelKey: 'certifications.mine', target: ['Certifications'] },
    {
      group: 'people',
      icon: Users,
      labelKey: 'certifications.crew',
      target: ['CrewCertifications'],
      readableCollection: 'certifications',
    },
    {
      group: 'people',
      icon: BadgeCheck,
      labelKey: 'certifications.verify',
      target: ['VerifyCertifications'],
      op: 'verifyCertification',
    },
  ],
  homeSections: [
    { order: 46, Component: CertificationAlertsSection, roles: ['foreman'] },
    { order: 46, Component: PendingCardsSection, op: 'verifyCertification' },
    { order: 48, Component: CardsToRenewSection },
  ],
  backgroundComponents: [OwnCardPrefetcher],
};
