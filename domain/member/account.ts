export type Role = 'member' | 'coach' | 'admin';

/** Stored at `users/{userId}`. Only the server writes it. */
export interface Account {
  formatVersion: number;
  email: string;
  createdAt: number;
  role: Role;
  coachId: string | null;
  nutritionistId: string | null;
  entitlements: string[];
  deletedAt: number | null;
}
