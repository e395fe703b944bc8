import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useConfirmDiscard } from "@/hooks/use-confirm";
import { centeredColumn, colors, radii, spacing } from "@/theme";

import { FooterBar } from "./FooterBar";
import { IconButton } from "./IconButton";
import { SheetBackdrop } from "./SheetBackdrop";
import { SheetBackground } from "./SheetBackground";
import { useSheetRegistration } from "./SheetProvider";
import { ThemedText } from "./ThemedText";

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  footer?: ReactNode;
  /** Turns off the closing swipe, and asks before any other way of closing. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
  testID?: string;
}

const MIN_TOP_GAP = 24;

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  const { width } = useWindowDimensions();
  // A rotation remounts it: the library misplaces or dismisses a sheet whose window shrinks.
  return <PresentedSheet key={width} {...props} />;
}

function PresentedSheet({
  title,
  subtitle,
  onClose,
  footer,
  hasUnsavedChanges = false,
  children,
  testID,
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();

  // The library's dynamic sizing measures only the scroll view, not the fixed header and footer.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(windowSize.height / 2);
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + MIN_TOP_GAP;
  const height = Math.min(
    Math.ceil(headerHeight + bodyHeight + (footer ? footerHeight : 0)),
    windowSize.height - topInset,
  );
  const snapPoints = useMemo(() => [height], [height]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  // Null once unmounted: the library reports the dismissal after its closing animation, when
  // `onClose` could close the next sheet.
  const handlersRef = useRef<{ onClose: () => void; requestClose: () => void } | null>(null);
  useEffect(() => {
    handlersRef.current = { onClose, requestClose };
    return () => {
      handlersRef.current = null;
    };
  });

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    return Keyboard.dismiss;
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlersRef.current?.requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => handlersRef.current?.requestClose()} />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={topInset}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onDismiss={() => handlersRef.current?.onClose()}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={styles.sheet}
        testID={testID}
      >
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <ThemedText role="heading" variant="sectionTitle" numberOfLines={2}>
                {title}
              </ThemedText>
              {subtitle ? (
                <ThemedText variant="supporting" color="textSecondary" numberOfLines={3}>
                  {subtitle}
                </ThemedText>
              ) : null}
            </View>
            <IconButton icon={X} label={t("actions.close")} onPress={requestClose} />
          </View>
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.fill}>
          <View
            onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
            style={[styles.body, { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </FooterBar>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { ...centeredColumn, flex: 1 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.sm },
  fill: { flex: 1 },
  body: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
