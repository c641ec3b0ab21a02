import type { SignedIn } from "@dayjar/domain";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useAttempt, type Attempt } from "../../../hooks/useAttempt";
import type { AuthApi } from "../../../services/api/authApi";
import { useRuntime } from "../../../store/hooks";

/** Submits a form that ends with the user signed in. On failure the input stays. */
export function useSignIn<Input extends FieldValues, Output>(
	form: UseFormReturn<Input, unknown, Output>,
	request: (auth: AuthApi, values: Output) => Promise<SignedIn>,
): Omit<Attempt, "run"> & { submit: () => void } {
	const runtime = useRuntime();
	const { run, ...state } = useAttempt();
	const signIn = form.handleSubmit(async (values) =>
		runtime.signIn(await request(runtime.device.auth, values)),
	);
	return { ...state, submit: () => run(signIn) };
}
