import { Image } from "expo-image";
import { useState, type Dispatch, type Ref, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import {
  buildMarkPath,
  fitSize,
  MARKUP_WIDTH,
  type Mark,
  type MarkupTool,
  type Point,
  type Size,
} from "@/lib/report/markup";
import { colors } from "@/theme";

const STROKE_WIDTH = 14;
// A white outline keeps a red mark visible on a red or dark subject.
const OUTLINE_WIDTH = 22;

interface MarkupCanvasProps {
  /** Receives the view that holds exactly the photo and its marks. */
  ref: Ref<View>;
  uri: string;
  /** The space in which the photo is fitted. */
  bounds: Size;
  tool: MarkupTool;
  marks: Mark[];
  onMarksChange: Dispatch<SetStateAction<Mark[]>>;
}

export function MarkupCanvas({ ref, uri, bounds, tool, marks, onMarksChange }: MarkupCanvasProps) {
  const { t } = useTranslation("report");
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const size = imageSize ? fitSize(imageSize, bounds) : bounds;
  const scale = MARKUP_WIDTH / Math.max(size.width, 1);

  function getPoint({ nativeEvent }: GestureResponderEvent): Point {
    return { x: nativeEvent.locationX * scale, y: nativeEvent.locationY * scale };
  }

  function startMark(event: GestureResponderEvent) {
    const mark = { tool, start: getPoint(event), points: [] };
    onMarksChange((current) => [...current, mark]);
  }

  function extendMark(event: GestureResponderEvent) {
    const point = getPoint(event);
    onMarksChange((current) =>
      current.map((mark, index) =>
        index === current.length - 1 ? { ...mark, points: [...mark.points, point] } : mark,
      ),
    );
  }

  return (
    // collapsable: Android removes a layout-only view, which then cannot be captured.
    <View ref={ref} collapsable={false} style={{ width: size.width, height: size.height }}>
      <Image
        source={{ uri }}
        contentFit="contain"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setImageSize((current) => current ?? source)}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={size.width}
          height={size.height}
          viewBox={`0 0 ${MARKUP_WIDTH} ${size.height * scale}`}
        >
          {marks.map(buildMarkPath).map((path, index) => (
            <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={path} stroke={colors.textInverse} strokeWidth={OUTLINE_WIDTH} />
              <Path d={path} stroke={colors.dangerSolid} strokeWidth={STROKE_WIDTH} />
            </G>
          ))}
        </Svg>
      </View>
      {/* A childless view on top: locationX and locationY are relative to the touched view. */}
      <View
        accessible
        role="img"
        aria-label={t("markup.canvas")}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => imageSize !== null}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startMark}
        onResponderMove={extendMark}
      />
    </View>
  );
}
