/** All that the server holds about one user. Instants are in epoch milliseconds. */
export interface DataExport {
  exportedAt: number;
  /** From Firebase Authentication. */
  signIn: { email: string; displayName: string; lastSignInAt: number };
  /** By Firestore path. */
  documents: Record<string, object>;
  photos: { id: string; url: string }[];
}
