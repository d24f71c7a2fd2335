import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactNode, type Ref } from 'react';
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

/** What a guarded sheet does instead of closing. */
const GuardContext = createContext<(() => void) | undefined>(undefined);

// The library takes a component, so one made during a render would be mounted afresh each time.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const ask = use(GuardContext);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={ask ? 0 : 'close'}
      onPress={ask}
    />
  );
}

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
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <GuardContext value={isGuarded ? onClose : undefined}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose={!isGuarded}
            topInset={insets.top + space.xl}
            keyboardBlurBehavior="restore"
            enableBlurKeyboardOnGesture
            backdropComponent={Backdrop}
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
        </GuardContext>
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
