import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../design';
import { IconButton } from './IconButton';
import { StickyBar } from './StickyBar';
import { Text } from './Text';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

// The header plus a strip of backdrop above it.
const RESERVED_HEIGHT = 110;

// BottomSheet renders the header itself and passes it no props of ours.
const HeaderContext = createContext({ title: '', onClosePress: (): void => undefined });

interface SheetProps {
  title: string;
  /** Called after the sheet has slid away; the parent then unmounts it. */
  onClose: () => void;
  /** Set while the sheet holds unsaved input: it then closes only if this resolves to true. */
  confirmClose?: () => Promise<boolean>;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet as high as its content, open while mounted and dragged by its header.
 * Props reach it through a portal one render late, so keep a text field's state inside `children`.
 */
export function Sheet(props: SheetProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>
    </Portal>
  );
}

function SheetPanel({ title, onClose, confirmClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - RESERVED_HEIGHT;
  const keyboardHeight = useKeyboardHeight();
  const isLocked = confirmClose !== undefined;

  const handleCloseRequest = async (): Promise<void> => {
    if (!confirmClose || (await confirmClose())) sheetRef.current?.close();
  };
  useAndroidBackButton(handleCloseRequest);
  useEffect(() => Keyboard.dismiss(), []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel="Dismiss"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.overlay}>
      <HeaderContext value={{ title, onClosePress: handleCloseRequest }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          enablePanDownToClose={!isLocked}
          enableContentPanningGesture={false}
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHeader}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom: keyboardHeight }}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
              ]}
            >
              {children}
            </ScrollView>
            {footer ? <StickyBar>{footer}</StickyBar> : null}
          </BottomSheetView>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

function SheetHeader(): ReactNode {
  const styles = useStyles();
  const { title, onClosePress } = useContext(HeaderContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <Text
        role="heading"
        variant="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" appearance="tinted" onPress={onClosePress} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  grabber: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.4,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
