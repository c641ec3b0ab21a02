import { EditRefused, MINUTE_MS } from "@dayjar/domain";
import { StorageFailure } from "../database/Database";
import { ApiFailure } from "../services/api/ApiFailure";
import type { Translate } from "./types";

export function describeFailure(error: unknown, t: Translate): string {
	if (error instanceof EditRefused) return t(`errors.refusal.${error.reason}`);
	if (error instanceof ApiFailure) {
		return t(`errors.request.${error.reason}`, {
			count: Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS)),
		});
	}
	return t(error instanceof StorageFailure ? "errors.storage" : "errors.unknown");
}
