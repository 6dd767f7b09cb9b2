// The components translate their own labels, so importing them initialises i18next.
import '@/i18n';

export { Card } from '@/ui/containers/Card';
export { ListGroup, ListGroupItem } from '@/ui/containers/ListGroup';
export { ListRow } from '@/ui/containers/ListRow';
export { LoadMoreFooter, PagedList } from '@/ui/containers/PagedList';
export { Section, SectionHeader } from '@/ui/containers/Section';
export { Separator } from '@/ui/containers/Separator';
export { ActionTileRow } from '@/ui/controls/ActionTileRow';
export { Button } from '@/ui/controls/Button';
export { Checkbox } from '@/ui/controls/Checkbox';
export { ChipGroup, ChoiceChips } from '@/ui/controls/ChipGroup';
export { FloatingButton } from '@/ui/controls/FloatingButton';
export { IconButton } from '@/ui/controls/IconButton';
export { SearchField } from '@/ui/controls/SearchField';
export { SegmentedControl } from '@/ui/controls/SegmentedControl';
export { Touchable } from '@/ui/controls/Touchable';
export { Avatar } from '@/ui/display/Avatar';
export { Banner } from '@/ui/display/Banner';
export { Icon, IconDisc, type IconName } from '@/ui/display/Icon';
export { LiveTag } from '@/ui/display/LiveTag';
export { Logo } from '@/ui/display/Logo';
export { ProgressBar } from '@/ui/display/ProgressBar';
export { RatingSummary, Stars } from '@/ui/display/Rating';
export { Stat, StatRow } from '@/ui/display/Stat';
export { Tag } from '@/ui/display/Tag';
export { Text } from '@/ui/display/Text';
export { countCharacters } from '@/ui/form/CharacterCounter';
export { CheckboxField, ChipsField, ChoiceField, StarsField } from '@/ui/form/ChoiceFields';
export { Composer } from '@/ui/form/Composer';
export { Field } from '@/ui/form/Field';
export { FieldButton, Input } from '@/ui/form/Input';
export { PickerField } from '@/ui/form/PickerField';
export { MultilineField, PasswordField, TextField } from '@/ui/form/TextFields';
export * from '@/ui/haptics';
export { openLink } from '@/ui/openLink';
export { ActionMenu, type MenuAction } from '@/ui/overlays/ActionMenu';
export { runAfterModalDismissal } from '@/ui/overlays/modalDismissal';
export { Sheet, SheetGrabber } from '@/ui/overlays/Sheet';
export { showToast } from '@/ui/overlays/toast';
export { ToastHost } from '@/ui/overlays/ToastHost';
export { BottomBar } from '@/ui/screens/BottomBar';
export { FormScreen } from '@/ui/screens/FormScreen';
export { goBack } from '@/ui/screens/goBack';
export { ScreenHeader } from '@/ui/screens/ScreenHeader';
export { StackScreen } from '@/ui/screens/StackScreen';
export { TabScreen } from '@/ui/screens/TabScreen';
export { ContentState, type ContentStatus } from '@/ui/states/ContentState';
export { EmptyState } from '@/ui/states/EmptyState';
export { ErrorState, OfflineState, StoredDataNotice } from '@/ui/states/FailureStates';
export {
  Skeleton,
  SkeletonCards,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
} from '@/ui/states/Skeleton';
export { useIsCompactHeight, useIsCompactWidth } from '@/ui/theme/compactLayout';
export { layoutStyles } from '@/ui/theme/layoutStyles';
export { createThemedStyles, ThemeProvider, useTheme } from '@/ui/theme/ThemeProvider';
export { type ColorName, type ColorScheme, radii, sizes, spacing } from '@/ui/theme/tokens';
export { type Tone, toneColors } from '@/ui/theme/tones';
export { fontFamilies } from '@/ui/theme/typography';
export type { Action, Option } from '@/ui/types';
