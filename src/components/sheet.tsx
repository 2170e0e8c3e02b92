import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '@/theme';

import { AppModal } from './app-modal';
import { AppText } from './app-text';
import { BottomBar } from './bottom-bar';
import { IconButton } from './icon-button';

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** Called after the user has dismissed the sheet. The caller then unmounts it. */
  onClose: () => void;
}

const ANIMATION = { duration: 220 };

/** A bottom sheet as tall as its content, visible for as long as it is mounted. */
export function Sheet({ title, children, footer, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.lg;
  const closeSheet = (): void => sheetRef.current?.close();
  const marginHorizontal = Math.max(0, (windowWidth - layout.maxContentWidth) / 2);

  return (
    <AppModal transparent title={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          ref={sheetRef}
          enablePanDownToClose
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.xl}
          style={{ marginHorizontal }}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          backdropComponent={SheetBackdrop}
          onClose={onClose}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]}>
            <View>
              <View style={styles.header}>
                <AppText variant="heading" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('close')} onPress={closeSheet} />
              </View>
            </View>
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + spacing.lg : bottomPadding },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {footer !== undefined && (
            // The sheet takes its height from the scrolling content, so the footer overlaps it.
            <BottomBar
              style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </BottomBar>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </AppModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('dismiss')}
    />
  );
}

const sheetTop = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  backgroundColor: colors.surfaceLow,
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: { ...sheetTop, boxShadow: `0 -1px 0 ${colors.border}` },
  header: {
    ...sheetTop,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: layout.screenPadding,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  footer: { backgroundColor: colors.surfaceLow },
  content: { paddingHorizontal: layout.screenPadding },
});
