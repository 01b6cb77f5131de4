import type { ReactElement, ReactNode } from "react";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useAction, type Action } from "@/hooks/use-action";
import { Icon, type IconGlyph } from "./icon";

export interface SwipeAction {
  icon: IconGlyph;
  tone: "success" | "danger";
  onSwipe: Action;
}

/** A swipe to the left runs the action. It is a shortcut: the action must also have a visible control. */
export function SwipeRow({
  icon,
  tone,
  onSwipe,
  children,
}: SwipeAction & { children: ReactNode }): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [runAction] = useAction(onSwipe);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={64}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        void runAction();
      }}
      renderRightActions={() => (
        <View className={`w-20 items-center justify-center bg-${tone}-fill`}>
          <Icon glyph={icon} size={24} color="on-fill" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
