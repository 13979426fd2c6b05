import { notifications, notificationsStore } from '@mantine/notifications';

import { tones } from '@/components/theme/tokens';
import { consoleI18n } from '@/console/src/locales/i18n';
import type { PushToast } from '@/hooks/interface/useToaster';

import { TONE_ICONS } from './toneIcons';

const SUCCESS_DURATION_MS = 4000;
const ALERT_DURATION_MS = 12_000;

export const pushToast: PushToast = ({ tone, text, replacement }) => {
  const Icon = TONE_ICONS[tone];
  // The header has room for one.
  notifications.clean();
  const id = notifications.show({
    message: text,
    color: tones[tone].text,
    icon: <Icon size={18} />,
    withBorder: true,
    autoClose: tone === 'success' ? SUCCESS_DURATION_MS : ALERT_DURATION_MS,
    closeButtonProps: { 'aria-label': consoleI18n.t('common.close') },
  });
  void replacement?.then((message) => {
    if (!notificationsStore.getState().notifications.some((notification) => notification.id === id)) return;
    if (message) pushToast(message);
    else notifications.hide(id);
  });
};
