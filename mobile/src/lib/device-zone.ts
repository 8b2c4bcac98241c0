import { isTimeZone } from '@branchline/domain/core/time';
import { getCalendars } from 'expo-localization';

const reported = getCalendars()[0]?.timeZone;

export const DEVICE_ZONE = reported && isTimeZone(reported) ? reported : 'UTC';
