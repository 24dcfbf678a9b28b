import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from '../common/Banner';

const MESSAGE_ICONS = { offline: WifiOff, pending: Clock };

/** `message` comes from usePurchase. */
export function PurchaseBanner({ message }) {
  const { t } = useTranslation();
  const text = t(`purchase.message.${message.name}`);
  useAnnouncement(text);

  return (
    <Banner
      message={text}
      tone={message.tone}
      icon={MESSAGE_ICONS[message.name]}
    />
  );
}
