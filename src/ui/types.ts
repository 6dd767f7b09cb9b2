import type { IconName } from '@/ui/display/Icon';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Replaces `label` for screen readers, for example "North-east" for "NE". */
  accessibilityLabel?: string;
}
