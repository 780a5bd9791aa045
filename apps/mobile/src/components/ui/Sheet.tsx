import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { changeVisibleSheetCount } from '../../stores/sheet-store';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MAX_HEIGHT_RATIO = 0.86;
const ANIMATION = { duration: 220 };

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

function Handle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-inactive" />;
}

export interface SheetProps extends DisclosureProps {
  title: string;
  /** Shows "Done" in place of the close icon, for sheets whose choices apply as they are made. */
  hasDoneButton?: boolean;
  /** Pass false when `children` handle vertical drags themselves, as a picker wheel does. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as high as its content. `children` are mounted only while it is open, and render
 * at the root of the app, outside the screen's own contexts.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  hasDoneButton = false,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling `dismiss` on a modal that has already dismissed itself blocks its next `present`.
  const isPresentedRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);

  useBackButton(isOpen, onClose);
  useAnnouncement(isOpen ? title : null);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || !isExpanded) return;
    changeVisibleSheetCount(1);
    return () => changeVisibleSheetCount(-1);
  }, [isOpen, isExpanded]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={null}
      style={{ backgroundColor: colors.surface, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
      onChange={(snapIndex) => setIsExpanded(snapIndex >= 0)}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onClose}
      >
        <View>
          <View className="flex-row items-center justify-between gap-2 bg-surface pl-5 pr-3">
            <Text role="heading" isBold size="section" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {hasDoneButton ? (
              <TextButton label={t('common.done')} onPress={onClose} />
            ) : (
              <IconButton icon="close" label={t('common.collapse')} onPress={onClose} />
            )}
          </View>
        </View>
        <View
          className="px-5"
          style={{ paddingBottom: insets.bottom + 16, pointerEvents: isOpen ? 'auto' : 'none' }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
