import { createContext } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { AnimatedRef } from "react-native-reanimated";

/** The page's scroll view, for a list that scrolls it while a row is dragged to an edge. */
export const ScrollerContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(undefined);
