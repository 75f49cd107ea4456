import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { useRef } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import { useSheetTurn } from "@/hooks/useSheetTurn";
import { IconButton } from "../ui/Button";
import { DoubleTapShield } from "../ui/Tappable";

const LARGEST_ZOOM = 8;

/** The photo on the whole screen. It zooms by pinching, by a double tap, or with buttons. */
export function PhotoViewer({ uri, shape, onClose }: { uri: string; shape: number; onClose: () => void }) {
  const size = fitContainer(shape, useWindowDimensions());
  const { top } = useSafeAreaInsets();
  const zoom = useRef<ResumableZoomRefType>(null);
  const zoomBy = (factor: number) => zoom.current?.zoom(zoom.current.getState().scale * factor);
  const { visible } = useSheetTurn({ open: true, onClose });

  return (
    <Modal visible={visible} aria-label={t`Photo`} statusBarTranslucent onRequestClose={onClose}>
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: "black", overflow: "hidden" }}>
        <ResumableZoom ref={zoom} maxScale={LARGEST_ZOOM} extendGestures>
          <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel={t`Your photo, enlarged`}
            draggable={false}
            style={{ ...size, backgroundColor: "white" }}
          />
        </ResumableZoom>
        <View className="absolute right-3 flex-row gap-2" style={{ top: top + 12 }}>
          <IconButton repeatable label={t`Zoom out`} icon="remove" look="raised" onPress={() => zoomBy(1 / 2)} />
          <IconButton repeatable label={t`Zoom in`} icon="add" look="raised" onPress={() => zoomBy(2)} />
          <IconButton label={t`Close`} icon="close" look="raised" onPress={onClose} />
        </View>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
