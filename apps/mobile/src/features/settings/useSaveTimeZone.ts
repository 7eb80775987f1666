import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { useUpdateAccountMutation } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useSession } from '../../store/SessionContext';
import { getTimeZoneCity } from '../terms/timeZones.rules';

/** Returns a function that sets the account's time zone, and reports the result in a toast. */
export function useSaveTimeZone(): (timeZone: string) => Promise<void> {
  const { t } = useTranslation();
  const { setAccount } = useSession();
  const showToast = useShowToast();
  const [updateAccount] = useUpdateAccountMutation();
  return async (timeZone) => {
    const { data: account, error } = await updateAccount({ body: { timeZone } });
    if (!account) return showToast({ message: getErrorMessage(error) });
    await setAccount(account);
    showToast({ message: t('settings.timeZone.saved', { city: getTimeZoneCity(timeZone) }) });
  };
}
