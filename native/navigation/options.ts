import {Platform, StyleSheet, type ImageRequireSource} from 'react-native';
import {
  OptionsModalPresentationStyle,
  OptionsModalTransitionStyle,
  type Options,
} from 'react-native-navigation';
import type {
  NavigationColors,
  Presentation,
  Tab,
  TabIcon,
} from '../../services/navigation';

const SHEET_FADE_MS = 180;
const TAB_FONT_SIZE = 12;

const TAB_ICONS: Record<
  TabIcon,
  {icon: ImageRequireSource; selectedIcon: ImageRequireSource}
> = {
  home: {
    icon: require('../../assets/tabs/home.png'),
    selectedIcon: require('../../assets/tabs/home-selected.png'),
  },
  documents: {
    icon: require('../../assets/tabs/documents.png'),
    selectedIcon: require('../../assets/tabs/documents-selected.png'),
  },
  hunts: {
    icon: require('../../assets/tabs/hunts.png'),
    selectedIcon: require('../../assets/tabs/hunts-selected.png'),
  },
  map: {
    icon: require('../../assets/tabs/map.png'),
    selectedIcon: require('../../assets/tabs/map-selected.png'),
  },
  settings: {
    icon: require('../../assets/tabs/settings.png'),
    selectedIcon: require('../../assets/tabs/settings-selected.png'),
  },
};

const TRANSPARENT_LAYOUT: Options['layout'] = {
  backgroundColor: 'transparent',
  componentBackgroundColor: 'transparent',
};

// Android keeps the opener attached only under overCurrentContext, and has no
// modalTransitionStyle.
const SHEET_TRANSITION = Platform.select<Options>({
  ios: {
    modalPresentationStyle: OptionsModalPresentationStyle.overFullScreen,
    modalTransitionStyle: OptionsModalTransitionStyle.crossDissolve,
  },
  default: {
    modalPresentationStyle: OptionsModalPresentationStyle.overCurrentContext,
    animations: {
      showModal: {enter: {alpha: {from: 0, to: 1, duration: SHEET_FADE_MS}}},
      dismissModal: {exit: {alpha: {from: 1, to: 0, duration: SHEET_FADE_MS}}},
    },
  },
});

export const PRESENTATION_OPTIONS: Record<Presentation, Options> = {
  push: {bottomTabs: {visible: false}, popGesture: true},
  modal: {modalPresentationStyle: OptionsModalPresentationStyle.fullScreen},
  sheet: {...SHEET_TRANSITION, layout: TRANSPARENT_LAYOUT},
  overlay: {layout: TRANSPARENT_LAYOUT, overlay: {interceptTouchOutside: true}},
};

export function getBackgroundOptions({background}: NavigationColors): Options {
  return {
    layout: {backgroundColor: background, componentBackgroundColor: background},
  };
}

export function getTabBarColorOptions(colors: NavigationColors): Options {
  return {
    bottomTabs: {
      backgroundColor: colors.tabBar,
      borderColor: colors.tabBarBorder,
      borderWidth: StyleSheet.hairlineWidth,
    },
    navigationBar: {backgroundColor: colors.tabBar},
  };
}

export function getTabColorOptions(colors: NavigationColors): Options {
  return {
    bottomTab: {
      iconColor: colors.tab,
      textColor: colors.tab,
      selectedIconColor: colors.selectedTab,
      selectedTextColor: colors.selectedTab,
    },
  };
}

export function getTabOptions({label, icon}: Tab): Options {
  return {
    bottomTab: {text: label, testID: `bottom-tab-${icon}`, ...TAB_ICONS[icon]},
  };
}

export function getDefaultOptions(colors?: NavigationColors): Options {
  const colorOptions: Options = colors
    ? {
        ...getBackgroundOptions(colors),
        ...getTabBarColorOptions(colors),
        ...getTabColorOptions(colors),
      }
    : {};
  return {
    ...colorOptions,
    topBar: {visible: false},
    statusBar: {drawBehind: true, backgroundColor: 'transparent'},
    layout: {...colorOptions.layout, orientation: ['portrait']},
    modal: {swipeToDismiss: false},
    bottomTabs: {
      ...colorOptions.bottomTabs,
      titleDisplayMode: 'alwaysShow',
      // A tab mounts on first use, so launch renders only the first one.
      tabsAttachMode: 'onSwitchToTab',
      translucent: false,
      elevation: 0,
    },
    bottomTab: {
      ...colorOptions.bottomTab,
      fontFamily: 'Figtree-SemiBold',
      fontSize: TAB_FONT_SIZE,
      selectedFontSize: TAB_FONT_SIZE,
    },
    // Keeps the launch screen until the first root has content.
    animations: {setRoot: {waitForRender: true}},
  };
}
