/** Errors that libraries log in a browser only, about nothing that the app can change. */
export const LIBRARY_COMPLAINTS = [/BackHandler is not supported on web/, /Accessing element\.ref/];
