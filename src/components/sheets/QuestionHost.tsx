import { useCallback, useState, type ComponentProps, type PropsWithChildren, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { AskContext, type Question } from "../../hooks/useQuestion";
import QuestionSheet from "./QuestionSheet";

type Asked = ComponentProps<typeof QuestionSheet>;

/** Each screen has its own, because iOS shows a modal only from the screen that is in front. */
export default function QuestionHost({ children }: PropsWithChildren): ReactElement {
	const [{ asked, turn }, setState] = useState<{ asked?: Asked; turn: number }>({ turn: 0 });

	const ask = useCallback(<Value,>(question: Question<Value>) => {
		const show = (next?: Asked): void => setState((state) => ({ asked: next, turn: state.turn + 1 }));
		Keyboard.dismiss();
		return new Promise<Value | undefined>((resolve) => {
			let answer: Value | undefined;
			show({
				...question,
				onChoose: (value) => (answer = value as Value),
				onClosed() {
					show();
					resolve(answer);
				},
			});
		});
	}, []);

	return (
		<AskContext value={ask}>
			{children}
			{asked && <QuestionSheet key={turn} {...asked} />}
		</AskContext>
	);
}
