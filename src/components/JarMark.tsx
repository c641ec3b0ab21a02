import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import icon from "../../assets/icon.png";

export default function JarMark(): ReactElement {
	return <Image aria-hidden source={icon} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 88, height: 88, borderRadius: 20 } });
