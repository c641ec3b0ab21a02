import which from "which";

function findChromium() {
	const names = ["chromium", "chromium-browser", "google-chrome"];
	const path =
		process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!path)
		throw new Error(
			"Chromium is missing. Put `chromium` on PATH, or set CHROMIUM_PATH to the browser's program.",
		);
	return path;
}

export const chromiumOptions = () => ({
	executablePath: findChromium(),
	args: ["--disable-background-networking", "--disable-component-update", "--disable-quic", "--disable-sync"],
});
