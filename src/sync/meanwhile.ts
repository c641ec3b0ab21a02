/** Waits for both, even if one fails, so that a round never ends with half of its work still running. */
export async function meanwhile<Reply>(request: Promise<Reply>, storing: Promise<void>): Promise<Reply> {
	await Promise.allSettled([request, storing]);
	await storing;
	return request;
}
