import type { ReactElement } from "react";
import { View } from "react-native";

interface Props {
	color: string;
	size?: number;
	hollow?: boolean;
	testID?: string;
}

export default function Dot({ color, size = 10, hollow, testID }: Props): ReactElement {
	const paint = hollow ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color };
	return <View testID={testID} style={{ width: size, height: size, borderRadius: size / 2, ...paint }} />;
}
