/**
 * Adds Google sign-in to app.json. Its iOS URL scheme is the client id, reversed.
 * The plugin is needed even without a client id, because it also prepares the Podfile.
 */
module.exports = ({ config }) => {
	const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? "unconfigured.apps.googleusercontent.com";
	const iosUrlScheme = clientId.split(".").reverse().join(".");
	return { ...config, plugins: [...config.plugins, ["react-native-nitro-google-signin", { iosUrlScheme }]] };
};
