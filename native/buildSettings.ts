import {Config} from 'react-native-config';
import type {BuildSettings} from '../services/services';

export function getBuildSettings(): BuildSettings {
  return {
    apiBaseUrl: Config.API_BASE_URL ?? '',
    tileUrlTemplate: Config.TILE_URL_TEMPLATE || null,
    tileAttribution: Config.TILE_ATTRIBUTION ?? '',
    operatorName: Config.OPERATOR_NAME ?? '',
    operatorEmail: Config.OPERATOR_EMAIL ?? '',
  };
}
