import { useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";
import type { Pixel } from "@/domain/drawing";

interface SketchPadProps {
  colour: string;
  /** With the pad's own width and height. */
  onStroke: (path: Pixel[], size: Pixel) => void;
}

/** Covers the screen, and shows one finger's path until it is lifted. */
export const SketchPad = ({ colour, onStroke }: SketchPadProps) => {
  const size = useRef<Pixel>([1, 1]);
  const path = useRef<Pixel[]>([]);
  const [points, setPoints] = useState("");

  const extend = ({
    nativeEvent: { pageX, pageY, touches },
  }: GestureResponderEvent): void => {
    if (touches.length > 1) return;
    path.current.push([pageX, pageY]);
    setPoints((drawn) => `${drawn} ${pageX},${pageY}`);
  };

  const finish = (): void => {
    onStroke(path.current, size.current);
    path.current = [];
    setPoints("");
  };

  return (
    <View
      className="absolute inset-0 web:cursor-crosshair web:touch-none web:select-none"
      onLayout={({ nativeEvent: { layout } }) =>
        (size.current = [layout.width, layout.height])
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <Svg width="100%" height="100%" pointerEvents="none">
        <Polyline points={points} fill="none" stroke={colour} strokeWidth={3} />
      </Svg>
    </View>
  );
};
