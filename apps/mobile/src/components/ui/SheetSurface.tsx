import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import { Modal, type TextInput, type TextInputProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { ToastHost } from './ToastHost';

export interface SheetSurfaceProps {
  title: string;
  heading: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
  /** Closing needs an answer first, so a swipe must not take the sheet away. */
  isGuarded?: boolean;
  onClose: () => void;
}

/** The library moves a sheet clear of the keyboard only for its own input. */
export const SheetTextInput = BottomSheetTextInput as ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

// A Modal, unlike the library's portal, keeps React's contexts and takes Android's back button.
export function SheetSurface({
  heading,
  footer,
  children,
  isGuarded,
  onClose,
}: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backdrop = (props: BottomSheetBackdropProps): ReactNode => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={isGuarded ? 0 : 'close'}
      onPress={isGuarded ? onClose : undefined}
    />
  );
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          enablePanDownToClose={!isGuarded}
          topInset={insets.top + space.xl}
          keyboardBlurBehavior="restore"
          backdropComponent={backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {heading}
            {children}
            {footer}
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  background: { backgroundColor: colours.card, borderRadius: radius.sheet },
  handle: { backgroundColor: colours.outline },
  content: { paddingHorizontal: space.gutter, gap: space.lg },
}));
