import { router } from 'expo-router';

/** A screen opened by its address, or reloaded, has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
