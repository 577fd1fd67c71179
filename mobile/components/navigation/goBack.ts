import { router } from 'expo-router';

export const goHome = (): void => router.dismissTo('/');

/** After a reload or a deep link there is nothing behind the screen but Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
