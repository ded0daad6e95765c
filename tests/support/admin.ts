import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { initializeEmulatorAdmin } from '~/dev/initializeEmulatorAdmin';

initializeEmulatorAdmin();

export const adminAuth = getAuth();

/** Bypasses the security rules. */
export const adminFirestore = getFirestore();
