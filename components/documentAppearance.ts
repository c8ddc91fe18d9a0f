import type {DocumentType} from '../domain/documents/document';
import type {DocumentStatus} from '../domain/documents/status';
import type {Tone} from '../helpers/theme';
import type {IconName} from './Icon';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  licence: 'idcard',
  insurance: 'file-protect',
  groundPermit: 'environment',
  weaponLicence: 'safety-certificate',
  weaponGuide: 'aim',
  idCard: 'user',
  federation: 'team',
  hunterExam: 'read',
  other: 'file-text',
};

export const DOCUMENT_STATUS_TONES: Record<DocumentStatus, Tone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'error',
  noExpiry: 'primary',
};
