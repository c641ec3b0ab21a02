import { stillInSight, type Change } from "@dayjar/domain";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useWords } from "../i18n";
import { useSession } from "../store/hooks";
import { useAttempt } from "./useAttempt";
import { useDiscardQuestion, useQuestion } from "./useQuestion";

/** Resolves to `"stay"` if the user backed out of a question, or there is more to do in the editor. */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- most work returns nothing.
export type Conclusion = Promise<"stay" | void>;

export interface Editor {
	save: () => void;
	/** Runs the work, and closes the editor if it succeeds. */
	conclude: (work: () => Conclusion) => void;
	busy: boolean;
	failure: string | undefined;
}

/** Saving once, keeping the input on failure, and asking before changes are thrown away. */
export function useEditor<Input extends FieldValues, Output>(
	form: UseFormReturn<Input, unknown, Output>,
	onSave: (values: Output) => Conclusion,
	/** The existing record that is being edited. */
	record?: Pick<Change, "kind" | "id">,
): Editor {
	const { t } = useWords();
	const { ledger } = useSession();
	const ask = useQuestion();
	const navigation = useNavigation();
	const mayDiscard = useDiscardQuestion();
	const { isDirty } = useFormState({ control: form.control });
	const { run, busy, failure } = useAttempt();
	const concluded = useRef(false);

	usePreventRemove(isDirty, ({ data: { action } }) => {
		if (concluded.current) navigation.dispatch(action);
		else void mayDiscard().then((agreed) => agreed && navigation.dispatch(action));
	});

	function conclude(work: () => Conclusion): void {
		if (concluded.current) return;
		run(async () => {
			if ((await work()) === "stay") return;
			concluded.current = true;
			navigation.goBack();
		});
	}

	async function saveUnlessDeleted(values: Output): Conclusion {
		if (record && stillInSight(ledger.records, record.kind, record.id).deleted) {
			const choices = [{ value: true, label: t("common.restoreAndSave") }];
			if (!(await ask({ title: t("common.deletedMeanwhile"), choices }))) return "stay";
			await ledger.commit([{ ...record, fields: { deleted: false } }]);
		}
		return onSave(values);
	}

	const save = (): void =>
		conclude(
			() =>
				new Promise((resolve, reject) => {
					form
						.handleSubmit(
							(values) => resolve(saveUnlessDeleted(values)),
							() => resolve("stay"),
						)()
						.catch(reject);
				}),
		);

	return { save, conclude, busy, failure };
}
