import {intl} from '../../i18n/intl';
import type {Tab} from '../../services/navigation';
import {documentListScreen} from '../documents/screens';
import {homeScreen} from '../home/screens';
import {huntListScreen} from '../hunts/screens';
import {groundMapScreen} from '../map/screens';
import {settingsScreen} from '../settings/screens';
import {messages} from './messages';

export const TABS: Tab[] = [
  {
    name: homeScreen.name,
    icon: 'home',
    label: intl.formatMessage(messages.homeTab),
  },
  {
    name: documentListScreen.name,
    icon: 'documents',
    label: intl.formatMessage(messages.documentsTab),
  },
  {
    name: huntListScreen.name,
    icon: 'hunts',
    label: intl.formatMessage(messages.huntsTab),
  },
  {
    name: groundMapScreen.name,
    icon: 'map',
    label: intl.formatMessage(messages.mapTab),
  },
  {
    name: settingsScreen.name,
    icon: 'settings',
    label: intl.formatMessage(messages.settingsTab),
  },
];
