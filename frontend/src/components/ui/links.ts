import type { Coordinates } from '@farelane/domain';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { showToast } from '../../store/toastStore';

/** Opens another app, and says so when the phone has none for this link. */
export async function openLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showToast({ title: 'This phone has no app for that', tone: 'danger' });
  }
}

export const callPhone = (phone: string): Promise<void> => openLink(`tel:${phone}`);

export function composeTextMessage(phone: string, message: string): Promise<void> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return openLink(`sms:${phone}${separator}body=${encodeURIComponent(message)}`);
}

export function openNavigation({ lat, lng }: Coordinates): Promise<void> {
  return openLink(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`,
  );
}
