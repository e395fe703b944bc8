import { CameraView, type BarcodeScanningResult } from "expo-camera";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, InlineBanner, ThemedText } from "@/components/ui";
import { useResolveQrToken } from "@/hooks/use-resolve-qr-token";
import { parseQrToken } from "@/lib/report/zones";
import { colors, radii, spacing } from "@/theme";

import { ScanFrame } from "./ScanFrame";

interface QrScannerProps {
  /** Called at most once while the scanner is mounted. */
  onZoneScanned: (zoneId: string) => void;
  onCameraError: () => void;
}

export function QrScanner({ onZoneScanned, onCameraError }: QrScannerProps) {
  const { t } = useTranslation("report");
  const resolveQrToken = useResolveQrToken();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [phase, setPhase] = useState<"scanning" | "checking" | "unknown">("scanning");
  // Refs, not state: the camera reports a code on every frame, several times between two renders.
  const checkedTokens = useRef(new Set<string>());
  const isFinished = useRef(false);

  useEffect(() => {
    isFinished.current = false;
    return () => {
      isFinished.current = true;
    };
  }, []);

  async function checkCode({ data }: BarcodeScanningResult) {
    const qrToken = parseQrToken(data);
    if (isFinished.current || checkedTokens.current.has(qrToken)) return;
    checkedTokens.current.add(qrToken);
    setPhase("checking");
    const zoneId = await resolveQrToken(qrToken);
    if (isFinished.current) return;
    void notificationAsync(
      zoneId ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    if (zoneId) {
      isFinished.current = true;
      onZoneScanned(zoneId);
    } else {
      setPhase("unknown");
    }
  }

  function scanAgain() {
    checkedTokens.current.clear();
    setPhase("scanning");
  }

  return (
    <View style={styles.scanner}>
      <CameraView
        testID="camera-view"
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={(result) => void checkCode(result)}
        onMountError={onCameraError}
      />
      <ScanFrame />
      <View style={styles.overlay}>
        {phase === "unknown" ? (
          <InlineBanner
            variant="danger"
            title={t("scan.unknownTitle")}
            message={t("scan.unknownMessage")}
            action={{ label: t("scan.again"), onPress: scanAgain }}
          />
        ) : (
          <View style={styles.hint}>
            <ThemedText aria-live="polite" variant="control" color="textInverse" align="center">
              {t(phase === "checking" ? "scan.checking" : "scan.hint")}
            </ThemedText>
          </View>
        )}
        <View style={styles.torch}>
          <IconButton
            variant="inverse"
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: colors.textPrimary,
  },
  overlay: { flex: 1, justifyContent: "space-between", padding: spacing.gutter },
  hint: {
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.photoOverlay,
  },
  torch: { alignSelf: "center", borderRadius: radii.pill, backgroundColor: colors.photoOverlay },
});
