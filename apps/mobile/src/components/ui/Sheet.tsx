import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useCovering } from './covered';
import { confirmDiscard } from './discard';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost by a stray tap. */
  dirty?: boolean;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const FILL = { flex: 1 };
const OPENING = { duration: 160 };
const SPACE_ABOVE = 40;

/**
 * Open while it is mounted. It sits in a Modal rather than a portal, which keeps its React context
 * and gives it the platform's focus trap, Escape key and back button.
 */
export function Sheet({ title, onClose, dirty = false, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  useCovering();

  async function leave() {
    if (!dirty || (await confirmDiscard())) onClose();
    else sheet.current?.expand();
  }
  const close = () => void leave();

  const handle = useMemo(
    () =>
      function SheetTitle() {
        return (
          <View className="min-h-14 flex-row items-center rounded-t-3xl bg-bar pl-5 pr-2">
            <Text variant="title" ink="white" role="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" ink="white" label={t('common.close')} onPress={() => sheet.current?.close()} />
          </View>
        );
      },
    [title, t],
  );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <GestureHandlerRootView style={FILL}>
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0 bg-black/50" />
          <View
            pointerEvents="box-none"
            className="w-full max-w-[560px] flex-1 self-center"
            style={{ marginTop: insets.top + SPACE_ABOVE }}
          >
            <View pointerEvents="box-none" className="flex-1 overflow-hidden">
              <BottomSheet
                ref={sheet}
                // Otherwise it pads itself below the fold, and a browser scrolls there when a field takes focus.
                detached
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={OPENING}
                backgroundComponent={null}
                handleComponent={handle}
                enablePanDownToClose
                enableOverDrag={false}
                enableContentPanningGesture={false}
                onClose={close}
              >
                <View className="absolute inset-0 bg-card" />
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  <View className="gap-3 p-4">{children}</View>
                </BottomSheetScrollView>
              </BottomSheet>
            </View>
            <View className="-mt-px bg-card" style={{ paddingBottom: insets.bottom }}>
              {!!footer && <View className="gap-2 border-t border-divider p-3">{footer}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
