import { useIsFocused } from "@react-navigation/native";
import { useCameraPermissions } from "expo-camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Linking } from "react-native";

import { LocationPicker } from "@/components/report/LocationPicker";
import { QrScanner } from "@/components/report/QrScanner";
import {
  InlineBanner,
  LabeledButton,
  ScreenHeader,
  ScreenLayout,
  SurfaceCard,
  ThemedText,
} from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function ScanScreen({ navigation }: RootScreenProps<"Scan">) {
  const { t } = useTranslation("report");
  const isFocused = useIsFocused();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isDenied = permission !== null && !permission.granted;

  // The user may have granted the permission in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function openReport(zoneId: string | null) {
    if (zoneId) navigation.replace("NewReport", { zoneId });
  }

  const header = <ScreenHeader title={t("home.scan")} dismissIcon="close" />;

  if (isDenied || hasCameraFailed) {
    return (
      <ScreenLayout header={header}>
        <InlineBanner
          variant="warning"
          icon={CameraOff}
          title={t(isDenied ? "scan.deniedTitle" : "scan.failedTitle")}
          message={t("scan.manualMessage")}
          action={
            isDenied
              ? { label: t("openSettings"), onPress: () => void Linking.openSettings() }
              : undefined
          }
        />
        <SurfaceCard>
          <ThemedText variant="sectionTitle">{t("location.title")}</ThemedText>
          <LocationPicker zoneId={null} onChange={openReport} />
        </SurfaceCard>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={header}
      scrollable={false}
      footer={
        <LabeledButton
          variant="secondary"
          icon={MapPin}
          label={t("scan.chooseManually")}
          onPress={() => navigation.replace("NewReport", {})}
        />
      }
    >
      {/* Only one camera preview can be active, so it is unmounted on blur. */}
      {permission && isFocused ? (
        <QrScanner onZoneScanned={openReport} onCameraError={() => setHasCameraFailed(true)} />
      ) : null}
    </ScreenLayout>
  );
}
