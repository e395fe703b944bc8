import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

const CORNERS_PATH =
  "M3 24V13Q3 3 13 3H24 M76 3H87Q97 3 97 13V24 M97 76V87Q97 97 87 97H76 M24 97H13Q3 97 3 87V76";

/** The corner marks that show where to aim the camera. */
export function ScanFrame() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
          <Path d={CORNERS_PATH} stroke={colors.backdrop} strokeWidth={3.2} strokeLinecap="round" />
          <Path
            d={CORNERS_PATH}
            stroke={colors.textInverse}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "center", justifyContent: "center", backgroundColor: colors.viewfinderTint },
  frame: { flexShrink: 1, width: 250, height: 250 },
});
