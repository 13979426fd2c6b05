export type SignatureRoutes = {
  /** Without `transferId`, it lists every line that is pending for `userId`. */
  SignInPerson: { userId: string; transferId?: string };
};
