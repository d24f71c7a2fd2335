import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { makeStyles, radius, space, useIsDesktop } from '@/theme';
import { Deferred } from './Deferred';
import type { SheetSurfaceProps } from './SheetSurface';
import { ToastHost } from './ToastHost';

export { TextInput as SheetTextInput } from 'react-native';

// A browser gets a plain dialog, which spares its first load the gesture and animation libraries.
export function SheetSurface({
  title,
  heading,
  footer,
  children,
  onClose,
}: SheetSurfaceProps): ReactNode {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <View style={[styles.scrim, isDesktop && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isDesktop && styles.dialog]}>
          <View style={styles.heading}>{heading}</View>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Deferred>{children}</Deferred>
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <ToastHost />
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  dialog: { borderRadius: radius.sheet },
  heading: { paddingHorizontal: space.gutter, paddingTop: space.md },
  content: { padding: space.gutter, paddingTop: space.sm, gap: space.lg },
  footer: { padding: space.gutter, paddingTop: space.xs },
}));
