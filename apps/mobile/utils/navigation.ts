import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as a toast's action or a notification does. */
export const navigationRef = createNavigationContainerRef();
