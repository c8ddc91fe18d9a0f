import type {ReactNode, Ref} from 'react';

export interface PagerHandle {
  /** Jumps without animation, and calls `onPageChange`. */
  setPage(pageIndex: number): void;
}

/** The view fills its parent. Each child is one page. */
export interface PagerProps {
  ref?: Ref<PagerHandle>;
  initialPageIndex: number;
  isScrollEnabled: boolean;
  onPageChange(pageIndex: number): void;
  children: ReactNode;
}

/** An inline picker, in Spanish and in the phone's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: Date): void;
}
