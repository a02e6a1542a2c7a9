/** The region that the functions deploy to and the app calls. Both builds inline the variable. */
export const FUNCTIONS_REGION = process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'us-central1';
