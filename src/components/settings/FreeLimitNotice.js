import { useTranslation } from 'react-i18next';
import { usePurchase } from '../../hooks/usePurchase';
import { LIMITED_COLLECTIONS } from '../../utils/records/findExceededLimit';
import { FREE_LIMITS } from '../../utils/records/limits';
import { Banner } from '../common/Banner';
import { PurchaseBanner } from '../paywall/PurchaseBanner';
import { RestoreButton } from '../paywall/RestoreButton';

/** Offers Restore purchase when an import leaves a free user's `recordCounts` above a free limit. */
export function FreeLimitNotice({ recordCounts }) {
  const { t } = useTranslation();
  const purchase = usePurchase();
  if (
    LIMITED_COLLECTIONS.every(name => recordCounts[name] <= FREE_LIMITS[name])
  ) {
    return null;
  }

  return (
    <>
      {!purchase.isPremium && (
        <>
          <Banner message={t('backup.overFreeLimit')} />
          <RestoreButton purchase={purchase} />
        </>
      )}
      {purchase.message && <PurchaseBanner message={purchase.message} />}
    </>
  );
}
