import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { parseCoordinates } from '@/geo';
import { FilterButton } from '@/map/components/FilterButton';
import { SearchResults } from '@/map/components/SearchResults';
import { useHardwareBack } from '@/map/hooks/useHardwareBack';
import type { Selection } from '@/map/hooks/useMapSelection';
import { Button, createThemedStyles, layoutStyles, SearchField, spacing } from '@/ui';

/** The window width that the full placeholder needs at the default text size. */
const FULL_PLACEHOLDER_MIN_WIDTH = 375;

interface MapSearchProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onSelect(selection: Selection): void;
}

/** The floating search bar. While it is open, its results cover the map. */
export function MapSearch({ isOpen, onOpenChange, onSelect }: MapSearchProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');

  function closeSearch(): void {
    inputRef.current?.blur();
    setText('');
    onOpenChange(false);
  }
  useHardwareBack(isOpen, closeSearch);

  function selectResult(selection: Selection): void {
    closeSearch();
    onSelect({ ...selection, shouldCenter: true });
  }

  function changeText(nextText: string): void {
    // Typed coordinates parse before they are complete, so only pasted ones move the map at once.
    const isPasted = text === '' && nextText.length > 1;
    const position = isPasted ? parseCoordinates(nextText) : null;
    if (position) selectResult({ position });
    else setText(nextText);
  }

  function submitText(): void {
    const position = parseCoordinates(text);
    if (position) selectResult({ position });
  }

  return (
    <View style={[styles.overlay, { paddingTop }, isOpen && styles.openOverlay]}>
      <View style={[layoutStyles.readableWidth, layoutStyles.row, styles.bar]}>
        <SearchField
          ref={inputRef}
          isFloating={!isOpen}
          value={text}
          aria-label={t('search.placeholder')}
          placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')}
          onFocus={() => onOpenChange(true)}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          style={layoutStyles.fill}
        />
        {isOpen ? (
          <Button
            variant="plain"
            size="small"
            label={t('common:actions.cancel')}
            onPress={closeSearch}
          />
        ) : (
          <FilterButton />
        )}
      </View>
      {isOpen && (
        <View style={[layoutStyles.readableWidth, styles.results]}>
          <SearchResults text={text.trim()} onSelect={selectResult} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  openOverlay: { bottom: 0, backgroundColor: colors.background, pointerEvents: 'auto' },
  bar: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  results: { flex: 1, marginTop: spacing.md },
}));
