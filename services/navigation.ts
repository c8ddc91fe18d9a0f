import type {ComponentType} from 'react';
import type {Unsubscribe} from './subscription';

/**
 * - `push`: onto the opener's stack, hiding the tab bar.
 * - `modal`: full screen, with a stack of its own and no dismiss gesture.
 * - `sheet`: a transparent modal that fades in; the opener stays visible.
 * - `overlay`: above everything, modals opened later included.
 */
export type Presentation = 'push' | 'modal' | 'sheet' | 'overlay';

export interface Route {
  name: string;
  presentation: Presentation;
  /** Handed to the screen by reference, so it may hold callbacks and bytes. */
  params: object;
}

export interface RegisteredScreenProps {
  componentId: string;
  /** Absent on a root or tab screen. */
  params?: object;
}

export type TabIcon = 'home' | 'documents' | 'hunts' | 'map' | 'settings';

export interface Tab {
  /** The registered screen's name, which is also its `componentId`. */
  name: string;
  label: string;
  icon: TabIcon;
}

export interface NavigationColors {
  background: string;
  tabBar: string;
  tabBarBorder: string;
  tab: string;
  selectedTab: string;
}

export interface NavigationService {
  registerScreen(
    name: string,
    component: ComponentType<RegisteredScreenProps>,
  ): void;
  /** Android calls it again when it recreates the activity. */
  addLaunchListener(listener: () => void): Unsubscribe;
  /** Replaces the root and its modals. `name` becomes the `componentId`. */
  setRoot(name: string): Promise<void>;
  /** Like `setRoot`, with one stack per tab and the first tab selected. */
  setTabs(tabs: Tab[]): Promise<void>;
  /** Selects a tab and returns to the first screen of its stack. */
  selectTab(name: string): void;
  open(openerId: string, route: Route): Promise<void>;
  /** Makes `route` the only screen of the modal that holds `componentId`. */
  replace(componentId: string, route: Route): Promise<void>;
  /** Pops or dismisses the screen, according to how it was opened. */
  close(componentId: string): Promise<void>;
  /** Dismisses every modal and sheet. Overlays stay. */
  closeModals(): Promise<void>;
  /** False while a pushed screen, a modal or another tab covers it. */
  isVisible(componentId: string): boolean;
  addVisibilityListener(listener: () => void): Unsubscribe;
  /**
   * Android's Back. The newest listener runs first, and returns true to
   * consume the press.
   */
  addBackListener(listener: () => boolean): Unsubscribe;
  setColors(colors: NavigationColors): void;
  /** `light` draws light icons, for a dark background. */
  setStatusBarStyle(componentId: string, style: 'light' | 'dark'): void;
}
