/** What react-native-modal makes the platforms log, about nothing that the app can change. */
export const LIBRARY_COMPLAINTS = [
	/BackHandler is not supported on web/,
	/Accessing element\.ref/,
	/InteractionManager has been deprecated/,
];
