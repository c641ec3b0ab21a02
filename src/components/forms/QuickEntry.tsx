import { LIMITS } from "@dayjar/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import Icon from "../Icon";
import Input, { type InputProps } from "./Input";

/** The one-line field under a list, which adds to it and keeps the focus. */
export default function QuickEntry({ placeholder, ...input }: InputProps): ReactElement {
	return (
		<Input
			{...input}
			bare
			aria-label={placeholder}
			placeholder={placeholder}
			maxLength={LIMITS.title}
			returnKeyType="done"
			// eslint-disable-next-line @typescript-eslint/no-deprecated -- React Native for Web lacks `submitBehavior`.
			blurOnSubmit={false}
			leading={<Icon name="add" size={24} tone="accent" />}
			boxStyle={styles.box}
		/>
	);
}

const styles = StyleSheet.create({
	box: { minHeight: 52, paddingLeft: SPACE.medium, paddingRight: SPACE.small, gap: 10 },
});
