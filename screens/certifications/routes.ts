export type CertificationRoutes = {
  /** Without parameters: the user's own cards. */
  Certifications: { userId: string } | undefined;
  Certification: { certificationId: string };
  AddCertification: undefined;
  Inspector: undefined;
  CrewCertifications: undefined;
  VerifyCertifications: undefined;
};
