export type CertificationRoutes = { Certification: { certificationId: string } };
